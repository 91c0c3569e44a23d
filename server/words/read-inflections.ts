import type { Inflection } from "../../contract/grammar";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { conjugateVerb } from "../portuguese/conjugation/conjugate";
import { resolveWord, selectPublishedWord } from "./resolve-word";

/** Returns [] for a word that only has the shape of an infinitive, such as mulher. */
export async function readInflections(database: Database, text: string): Promise<Inflection[]> {
  const resolution = await resolveWord(database, text, (wordId) =>
    selectPublishedWord(database, wordId).select(["id", "classes"]).executeTakeFirst(),
  );
  if (!resolution) {
    throw new ApiError("word_not_found");
  }
  return resolution.word.classes.includes("verbo") ? conjugateVerb(resolution.word.id) : [];
}
