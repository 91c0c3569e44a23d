import { sql } from "kysely";

import type { Label } from "../../contract/labels";
import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import { listLookupTexts } from "../lexicon/relations/parse-definition";
import { hasSensitiveText, isInsult, namesGroup } from "../lexicon/relations/prejudice";
import {
  createWordFinder,
  type DefinedWord,
  type WordFinder,
} from "../lexicon/relations/word-finder";
import { DEFINITION_ORDER } from "../words/definition-order";

/** A word of which `token` is the lemma or a form. `text` and `labels` are its best definition's. */
export type Reading = DefinedWord & {
  token: string;
  text: string;
  labels: Label[];
  isExcluded: boolean;
};

export function isNeutral(word: Reading): boolean {
  return !(
    word.isExcluded ||
    isInsult(word) ||
    hasSensitiveText(word) ||
    namesGroup(word.lemma, word)
  );
}

/** Loads the published words that occur in `texts`. */
export async function loadWordFinder(
  database: Database,
  texts: string[],
): Promise<WordFinder<Reading>> {
  const tokens = texts.flatMap(listLookupTexts);
  const { rows } = await sql<Reading>`
    select
      matches.token, words.id as lemma, words.class as "mainClass", words.classes,
      words.is_offensive or words.is_low_priority as "isExcluded", best.text, best.labels
    from (
      select id as token, id as word_id, frequency from words where id = any(${tokens})
      union all
      select form, word_id, frequency from forms
      where search_key = any(${tokens.map(getSearchKey)}) and form = any(${tokens})
    ) as matches
    join words on words.id = matches.word_id
    cross join lateral (
      select text, labels from definitions where word_id = words.id and is_visible
      order by ${DEFINITION_ORDER} limit 1
    ) as best
    order by matches.frequency desc, words.id <> matches.token, words.id
  `.execute(database);
  return createWordFinder(rows, (token) =>
    rows.filter((row) => row.token === token).map(({ lemma }) => lemma),
  );
}
