import sumBy from "lodash/sumBy";
import uniq from "lodash/uniq";

import type { Database } from "../../database/connection";
import { loadSourceRows } from "../sources/source-rows";
import { createClassWeigher } from "./class-evidence";
import { assignDefinitionIds } from "./definition-ids";
import { assignFrequencies } from "./estimate-frequencies";
import { groupToMap } from "./group-to-map";
import { createLemmatizer } from "./lemmatizer";
import type { Headword, Lexicon } from "./lexicon";
import { findNounGender, listForms } from "./list-forms";
import { mergeHeadwords } from "./merge-headwords";
import { orderSenses } from "./order-senses";
import { isLowPriorityWord, isOffensiveWord } from "./word-flags";

const FREQUENCY_SCALE = 1_000_000;

async function loadHeadwords(database: Database): Promise<Map<string, Headword>> {
  const wikcionarioRows = await loadSourceRows(database, "wikcionario");
  const headwords = mergeHeadwords(
    await loadSourceRows(database, "verbete"),
    wikcionarioRows.filter((row) => row.kind === "entry"),
  );
  const wikcionarioForms = groupToMap(
    wikcionarioRows.filter((row) => row.kind === "form"),
    (row) => row.lemma,
  );
  const morphobrRows = groupToMap(
    await loadSourceRows(database, "morphobr", ([, lemma]) => headwords.has(lemma)),
    ([, lemma]) => lemma,
  );
  for (const [lemma, headword] of headwords) {
    const rows = morphobrRows.get(lemma) ?? [];
    headword.forms = listForms(headword, wikcionarioForms.get(lemma) ?? [], rows);
    for (const sense of headword.senses.filter((item) => item.class === "substantivo")) {
      sense.gender ??= findNounGender(rows);
    }
  }
  return headwords;
}

async function loadTokenFrequencies(database: Database): Promise<Map<string, number>> {
  const rows = await loadSourceRows(database, "frequency");
  const totalCount = sumBy(rows, ([, count]) => count);
  return new Map(rows.map(([token, count]) => [token, (FREQUENCY_SCALE * count) / totalCount]));
}

/** Builds the model from the rows that the sources have stored. It writes no row. */
export async function loadLexicon(database: Database): Promise<Lexicon> {
  const headwords = await loadHeadwords(database);
  const headwordList = [...headwords.values()];
  const tokenFrequencies = await loadTokenFrequencies(database);
  const triples = await loadSourceRows(
    database,
    "ptlkb",
    ([subject, , object]) => headwords.has(subject) && headwords.has(object),
  );
  const offensiveHints = new Set([
    ...(await loadSourceRows(database, "languagetool")),
    ...(await loadSourceRows(database, "negativas")),
  ]);

  const verbFrequencies = assignFrequencies(headwordList, tokenFrequencies);
  const weighClasses = createClassWeigher(triples, verbFrequencies);
  for (const headword of headwordList) {
    headword.senses = orderSenses(headword.senses, weighClasses(headword));
    headword.classes = uniq(headword.senses.map((sense) => sense.class));
    headword.isOffensive = isOffensiveWord(headword, offensiveHints);
    headword.isLowPriority = isLowPriorityWord(headword);
  }
  await assignDefinitionIds(database, headwordList);

  return {
    headwords,
    lemmatize: createLemmatizer(headwords),
    tokenFrequencies,
    sentences: await loadSourceRows(database, "tatoeba"),
    triples,
    derivations: await loadSourceRows(database, "morphynet"),
    offensiveHints,
  };
}
