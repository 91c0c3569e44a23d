import memoize from "lodash/memoize";
import truncate from "lodash/truncate";
import uniqBy from "lodash/uniqBy";
import upperFirst from "lodash/upperFirst";

import { getSearchKey, removeAccents } from "../../../contract/text";
import type { Database } from "../../database/connection";
import { modernizeSpelling } from "../../portuguese/modernize-spelling";
import { MAX_GLOSS_LENGTH } from "../../words/refresh-summaries";
import { groupToMap } from "../model/group-to-map";
import type { Lexicon } from "../model/lexicon";
import type { HistoricalSense } from "../readers/read-dicionario-aberto";
import { loadSourceRows, streamSourceRows } from "../sources/source-rows";
import { stageTable } from "../storage/stage-table";
import { isPrejudiced } from "./prejudiced-senses";
import type { RankingStep } from "./ranking-step";
import { roundFrequency } from "./round-frequency";

type Modernizer = (text: string) => string;

/** Indexes today's words by accent-free spelling: headwords, then frequent tokens, then MorphoBr. */
async function indexSpellings(
  lexicon: Lexicon,
  database: Database,
): Promise<Map<string, string[]>> {
  const isInDictionary = (token: string) => lexicon.lemmatize(token).length > 0;
  const spellings = new Set([...lexicon.tokenFrequencies.keys()].filter(isInDictionary));
  for (const { lemma, forms } of lexicon.headwords.values()) {
    spellings.add(lemma);
    for (const { form, analyses } of forms) {
      if (analyses[0]?.reason.endsWith("-spelling") && !lexicon.headwords.has(form)) {
        spellings.delete(form);
      }
    }
  }
  for await (const batch of streamSourceRows(database, "morphobr")) {
    for (const [, lemma] of batch) {
      spellings.add(lemma);
    }
  }
  return groupToMap(spellings, removeAccents);
}

function createModernizer(spellings: Map<string, string[]>): Modernizer {
  const modernizeWord = memoize((word: string) => {
    const lowercaseWord = word.toLowerCase();
    const respelled = modernizeSpelling(lowercaseWord, (key) => spellings.get(key));
    return word === lowercaseWord ? respelled : upperFirst(respelled);
  });
  return (text) => text.replace(/\p{L}{2,}/gu, (word) => modernizeWord(word));
}

function createRow(lemma: string, senses: HistoricalSense[], lexicon: Lexicon) {
  const selfReference = `O mesmo que ${lemma}`;
  const distinctSenses = uniqBy(senses, "text").filter(
    ({ text }) => text.split(/[.,]/)[0] !== selfReference,
  );
  const [mainSense] = distinctSenses;
  return (
    mainSense && {
      id: lemma,
      search_key: getSearchKey(lemma),
      frequency: roundFrequency(lexicon.tokenFrequencies.get(lemma) ?? 0),
      gloss: truncate(mainSense.text, {
        length: MAX_GLOSS_LENGTH,
        separator: /,? /,
        omission: "…",
      }),
      class: mainSense.class ?? "substantivo",
      gender: mainSense.gender,
      definitions: distinctSenses.map((sense) => ({ class: sense.class, text: sense.text })),
    }
  );
}

async function loadExternalWordRows(lexicon: Lexicon, database: Database) {
  const modernize = createModernizer(await indexSpellings(lexicon, database));
  const isExternal = (lemma: string) => lexicon.lemmatize(lemma).length === 0;
  const entries = await loadSourceRows(
    database,
    "dicionarioAberto",
    ({ lemma }) => isExternal(lemma) && isExternal(modernize(lemma)),
  );

  return (function* () {
    for (const [lemma, homographs] of groupToMap(entries, (entry) => modernize(entry.lemma))) {
      const senses = homographs
        .flatMap((entry) => entry.senses)
        .map((sense) => ({ ...sense, text: modernize(sense.text) }))
        .filter((sense) => !isPrejudiced(lemma, sense));
      const row = createRow(lemma, senses, lexicon);
      if (row) {
        yield row;
      }
    }
  })();
}

export const externalWordsStep: RankingStep = {
  name: "external words",
  version: 1,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "external_words",
      keyColumns: ["id"],
      valueColumns: ["search_key", "frequency", "gloss", "class", "gender", "definitions"],
      rows: await loadExternalWordRows(lexicon, connection.database),
    }),
  ],
};
