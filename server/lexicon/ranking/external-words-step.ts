import uniqBy from "lodash/uniqBy";

import { getSearchKey } from "../../../contract/text";
import type { Database } from "../../database/connection";
import { groupToMap } from "../../group-to-map";
import { truncateGloss } from "../../words/gloss";
import { createModernizer } from "../external-words/create-modernizer";
import { isPrejudiced } from "../external-words/prejudiced-senses";
import type { Lexicon } from "../model/lexicon";
import type { HistoricalSense } from "../readers/read-dicionario-aberto";
import { loadSourceRows } from "../sources/source-rows";
import { stageTable } from "../storage/stage-table";
import type { RankingStep } from "./ranking-step";
import { roundFrequency } from "./round-frequency";

/** Per million words. Below it, a form of the verb is likelier to be meant as a noun. */
const MAX_RARE_VERB_FREQUENCY = 1;

/** Two spellings of 1913 may be one today, which leaves a sense pointing to its own word. */
function isSelfReference(lemma: string, { text }: HistoricalSense): boolean {
  return text.split(/[.,]/)[0] === `O mesmo que ${lemma}`;
}

function createRow(lemma: string, allSenses: HistoricalSense[], { tokenFrequencies }: Lexicon) {
  const senses = uniqBy(allSenses, "text").filter(
    (sense) => !isSelfReference(lemma, sense) && !isPrejudiced(lemma, sense),
  );
  const [mainSense] = senses;
  if (!mainSense) {
    return undefined;
  }
  return {
    id: lemma,
    search_key: getSearchKey(lemma),
    frequency: roundFrequency(tokenFrequencies.get(lemma) ?? 0),
    gloss: truncateGloss(mainSense.text, /,? /),
    class: mainSense.class ?? "substantivo",
    gender: mainSense.gender,
    definitions: senses.map((sense) => ({ class: sense.class, text: sense.text })),
  };
}

/** Tells whether every reading of `token` is a form of a rare verb, and it has at least one. */
function isRareVerbForm(token: string, { headwords, lemmatize }: Lexicon): boolean {
  const lemmas = lemmatize(token).flatMap(({ lemma }) => headwords.get(lemma) ?? []);
  return (
    lemmas.length > 0 &&
    lemmas.every(
      ({ forms, frequency }) =>
        frequency < MAX_RARE_VERB_FREQUENCY &&
        forms.some(({ form, analyses }) => form === token && analyses[0]?.verbCell?.person),
    )
  );
}

/** Loads the nouns of MorphoBr that the dictionary has only as a form of a rare verb: encarte. */
async function loadNounHomographs(lexicon: Lexicon, database: Database): Promise<Set<string>> {
  const rows = await loadSourceRows(
    database,
    "morphobr",
    ([form, , wordClass, , reason]) =>
      wordClass === "substantivo" && reason === null && isRareVerbForm(form, lexicon),
  );
  return new Set(rows.map(([form]) => form));
}

async function loadExternalWordRows(lexicon: Lexicon, database: Database) {
  const modernizeText = await createModernizer(lexicon, database);
  const headwordKeys = new Set(Array.from(lexicon.headwords.keys(), getSearchKey));
  const nounHomographs = await loadNounHomographs(lexicon, database);
  const isExternal = (lemma: string) =>
    !headwordKeys.has(getSearchKey(lemma)) &&
    (lexicon.lemmatize(lemma).length === 0 || nounHomographs.has(lemma));
  const entries = await loadSourceRows(
    database,
    "dicionarioAberto",
    ({ lemma }) => isExternal(lemma) && isExternal(modernizeText(lemma)),
  );

  return [...groupToMap(entries, (entry) => modernizeText(entry.lemma))].flatMap(
    ([lemma, homographs]) => {
      const senses = homographs
        .flatMap((entry) => entry.senses)
        .map((sense) => ({ ...sense, text: modernizeText(sense.text) }));
      return createRow(lemma, senses, lexicon) ?? [];
    },
  );
}

export const externalWordsStep: RankingStep = {
  name: "external words",
  version: 3,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "external_words",
      keyColumns: ["id"],
      valueColumns: ["search_key", "frequency", "gloss", "class", "gender", "definitions"],
      rows: await loadExternalWordRows(lexicon, connection.database),
    }),
  ],
};
