import { sql } from "kysely";

import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import { groupAnalyses, listRuleForms } from "../portuguese/word-forms";
import { readExternalDefinitions } from "../words/read-external-definitions";
import type { Candidate } from "./candidates";
import { buildExternalLookup, selectCandidates } from "./lookups";
import type { SearchQuery } from "./search-query";

/** Finds the external words that `query` is a form of. Their forms are not stored. */
export async function findExternalForms(
  database: Database,
  query: SearchQuery,
): Promise<Candidate[]> {
  const definitions = await readExternalDefinitions(database, query.spelling);
  if (definitions.length === 0) {
    return [];
  }
  const lookup = buildExternalLookup(
    "whole",
    sql`id = any(${definitions.map(({ lemma }) => lemma)})`,
  );
  const words = await selectCandidates(database, [lookup]);
  return words.flatMap((word) =>
    [...groupAnalyses(word.id, listRuleForms(word.id, word.class))]
      .filter(([text]) => getSearchKey(text) === query.key)
      .map(([text, analyses]) => ({
        ...word,
        key: query.key,
        form: { text, analyses, frequency: 0 },
      })),
  );
}
