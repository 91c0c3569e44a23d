import orderBy from "lodash/orderBy";

import type { Definition } from "../contract/definitions";

export type DefinitionRanking = {
  orderedIds: string[];
  /** The definition whose score is positive and higher than that of every other. */
  leaderId: string | null;
};

export function rankDefinitions(definitions: Definition[]): DefinitionRanking {
  const ordered = orderBy(definitions, ["score", "createdAt", "position"], ["desc", "asc", "asc"]);
  const [first, second] = ordered;
  const hasLeader = first && second && first.score > Math.max(second.score, 0);
  return { orderedIds: ordered.map(({ id }) => id), leaderId: hasLeader ? first.id : null };
}
