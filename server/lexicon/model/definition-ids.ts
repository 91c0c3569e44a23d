import { sql } from "kysely";

import type { Database } from "../../database/connection";
import { groupToMap } from "../../group-to-map";
import type { Headword, Sense } from "./lexicon";
import { getStems, measureSimilarity } from "./text-similarity";

type StoredSense = Pick<Sense, "source" | "key" | "class" | "text"> & { id: string };

const MIN_EDITED_SIMILARITY = 0.6;
const SAME_TEXT_SCORE = 2;
/** Breaks a tie between stored senses with the same text. */
const SAME_CLASS_BONUS = 0.01;

/** Returns 0 if `stored` is another sense than `sense`, and more for a closer match. */
function scoreMatch(sense: Sense, stored: StoredSense): number {
  if (sense.source !== stored.source) {
    return 0;
  }
  if (sense.key !== null) {
    return Number(sense.key === stored.key);
  }
  const similarity =
    sense.text === stored.text
      ? SAME_TEXT_SCORE
      : measureSimilarity(getStems(sense.text), getStems(stored.text));
  const bonus = sense.class === stored.class ? SAME_CLASS_BONUS : 0;
  return similarity < MIN_EDITED_SIMILARITY ? 0 : similarity + bonus;
}

function isUnchanged(sense: Sense, stored: StoredSense): boolean {
  return sense.text === stored.text && sense.class === stored.class && sense.key === stored.key;
}

function reuseStoredIds(senses: Sense[], storedSenses: StoredSense[]): void {
  const unmatchedSenses = new Set(storedSenses);

  function assignStoredId(sense: Sense, stored: StoredSense | undefined): void {
    if (stored && sense.definitionId === "" && unmatchedSenses.delete(stored)) {
      sense.definitionId = stored.id;
    }
  }

  for (const sense of senses) {
    assignStoredId(
      sense,
      storedSenses.find((stored) => isUnchanged(sense, stored)),
    );
  }
  const pairs = senses
    .filter((sense) => sense.definitionId === "")
    .flatMap((sense) =>
      [...unmatchedSenses].map((stored) => ({ sense, stored, score: scoreMatch(sense, stored) })),
    )
    .filter(({ score }) => score > 0)
    .toSorted((first, second) => second.score - first.score);
  for (const { sense, stored } of pairs) {
    assignStoredId(sense, stored);
  }
}

/**
 * Sets `definitionId` on every sense. Ours keep their id by key; Wikcionário's by equal, else
 * similar, text within the word. Retired definitions match too, so a sense that returns has its votes.
 */
export async function assignDefinitionIds(
  database: Database,
  headwords: Headword[],
): Promise<void> {
  const storedSenses = await database
    .selectFrom("definitions")
    .select(["id", "word_id", "source", "sense_key as key", "class", "text"])
    .where("source", "!=", "member")
    .$narrowType<{ source: Sense["source"] }>()
    .orderBy("is_retired")
    .orderBy("id")
    .execute();
  const storedByLemma = groupToMap(storedSenses, (stored) => stored.word_id);
  for (const { lemma, senses } of headwords) {
    reuseStoredIds(senses, storedByLemma.get(lemma) ?? []);
  }

  const newSenses = headwords.flatMap(({ senses }) =>
    senses.filter((sense) => sense.definitionId === ""),
  );
  const { rows } = await sql<{ id: string }>`
    select nextval('definitions_id_seq') as id from generate_series(1, ${newSenses.length})
  `.execute(database);
  for (const [index, sense] of newSenses.entries()) {
    sense.definitionId = rows[index]?.id ?? "";
  }
}
