import { normalizeText } from "../../contract/text";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import type { LockedDefinition } from "./lock-definition";

export function assertIsAuthor(definition: LockedDefinition, userId: string): void {
  if (definition.author_id !== userId) {
    throw new ApiError("forbidden");
  }
}

export function assertCanVoteOrFlag(definition: LockedDefinition, userId: string): void {
  if (definition.author_id === userId) {
    throw new ApiError("own_definition");
  }
  if (!definition.is_visible) {
    throw new ApiError("not_published");
  }
}

/** Returns a key that ignores case, accents, spacing and punctuation. */
function getDuplicateKey(text: string): string {
  return normalizeText(text)
    .replace(/[\p{P} ]+/gu, " ")
    .trim();
}

/** Throws when a definition of the locked `wordId`, other than `id`, has the same text. */
export async function assertNotDuplicate(
  transaction: Database,
  { id, wordId, text }: { id?: string; wordId: string; text: string },
): Promise<void> {
  const duplicateKey = getDuplicateKey(text);
  const definitions = await transaction
    .selectFrom("definitions")
    .select(["id", "text"])
    .where("word_id", "=", wordId)
    .where("is_retired", "=", false)
    .execute();
  if (
    definitions.some((other) => other.id !== id && getDuplicateKey(other.text) === duplicateKey)
  ) {
    throw new ApiError("duplicate_definition");
  }
}
