import { sql } from "kysely";
import range from "lodash/range";

import { getSearchKey, normalizeText } from "../../contract/text";
import type { ExternalDefinition } from "../../contract/words";
import type { Database } from "../database/connection";
import { listDeinflections } from "../portuguese/deinflection";
import { isSpellingVariant } from "../portuguese/spelling-variants";
import { listRuleForms } from "../portuguese/word-forms";

/** The length of -aríamos. */
const MAX_VERB_ENDING_LENGTH = 7;

/** Lists search keys that include those of all the regular verbs that `key` may be a form of. */
function guessInfinitiveKeys(key: string): string[] {
  const stems = range(1, MAX_VERB_ENDING_LENGTH + 2).map((length) =>
    key.slice(0, -length).replace(/q$/, "c"),
  );
  return stems.flatMap((stem) => [`${stem}ar`, `${stem}er`, `${stem}ir`]);
}

/** Reads Dicionário Aberto's definitions of `text`, or else of the words that it is a form of. */
export async function readExternalDefinitions(
  database: Database,
  text: string,
): Promise<ExternalDefinition[]> {
  const key = getSearchKey(text);
  const bases = listDeinflections(normalizeText(text));
  const spellingKeys = [
    key,
    ...bases.filter(isSpellingVariant).map(({ base }) => getSearchKey(base)),
  ];
  const candidateKeys = [
    key,
    ...bases.map(({ base }) => getSearchKey(base)),
    ...guessInfinitiveKeys(key),
  ];
  const candidates = await database
    .selectFrom("external_words")
    .select(["id", "search_key", "class", "definitions"])
    .where(sql<boolean>`search_key = any(${candidateKeys})`)
    .orderBy("id")
    .execute();

  const matchers: ((word: (typeof candidates)[number]) => boolean)[] = [
    (word) => word.id === text.toLowerCase(),
    (word) => spellingKeys.includes(word.search_key),
    (word) => listRuleForms(word.id, word.class).some(({ form }) => getSearchKey(form) === key),
  ];
  const bestMatcher = matchers.find((matcher) => candidates.some(matcher));
  const words = bestMatcher ? candidates.filter(bestMatcher) : [];
  return words.flatMap(({ id, definitions }) =>
    definitions.map((definition) => ({ lemma: id, ...definition })),
  );
}
