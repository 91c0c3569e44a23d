import type { ModerationAction } from "../../contract/moderation";
import type { LockedDefinition } from "../definitions/lock-definition";

/**
 * True when the definition was edited or decided after the moderator read it. Without `revision`,
 * that is inferred from the definition's state.
 */
export function isStaleDecision(
  definition: LockedDefinition,
  { action, revision }: { action: ModerationAction; revision?: number },
): boolean {
  if (revision !== undefined) {
    return revision !== definition.revision;
  }
  if (definition.status === "pending") {
    // Only edits increase the revision of a pending definition.
    return definition.revision > 0;
  }
  const isFlagged = definition.flagged_at !== null;
  const togglesVisibility =
    (definition.status === "published" && action === "hide") ||
    (definition.status === "hidden" && action === "publish");
  return !isFlagged && !togglesVisibility;
}
