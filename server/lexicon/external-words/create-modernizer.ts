import memoize from "lodash/memoize";
import upperFirst from "lodash/upperFirst";

import { removeAccents } from "../../../contract/text";
import type { Database } from "../../database/connection";
import { groupToMap } from "../../group-to-map";
import { modernizeSpelling } from "../../portuguese/modernize-spelling";
import { isSpellingVariant } from "../../portuguese/spelling-variants";
import type { Lexicon } from "../model/lexicon";
import { streamSourceRows } from "../sources/source-rows";

/** Lists today's words, likeliest first: frequent tokens, then headwords, then MorphoBr's lemmas. */
async function listCurrentSpellings(lexicon: Lexicon, database: Database): Promise<Set<string>> {
  const { headwords, tokenFrequencies, lemmatize } = lexicon;
  const frequentTokens = [...tokenFrequencies.keys()].filter(
    (token) => lemmatize(token).length > 0,
  );
  const spellings = new Set([...frequentTokens, ...headwords.keys()]);
  for await (const batch of streamSourceRows(database, "morphobr")) {
    for (const [, lemma] of batch) {
      spellings.add(lemma);
    }
  }
  for (const { forms } of headwords.values()) {
    for (const { form } of forms.filter(({ analyses }) => analyses.every(isSpellingVariant))) {
      spellings.delete(form);
    }
  }
  return spellings;
}

/** Returns a function that rewrites a text of 1913 in today's spelling, as far as rules can tell. */
export async function createModernizer(
  lexicon: Lexicon,
  database: Database,
): Promise<(text: string) => string> {
  const spellingsByKey = groupToMap(await listCurrentSpellings(lexicon, database), removeAccents);
  const modernizeWord = memoize((word: string) => {
    const lowercaseWord = word.toLowerCase();
    const respelled = modernizeSpelling(lowercaseWord, (key) => spellingsByKey.get(key));
    return word === lowercaseWord ? respelled : upperFirst(respelled);
  });
  return (text) => text.replace(/\p{L}+/gu, (word) => modernizeWord(word));
}
