import uniq from "lodash/uniq";

import type { Database } from "../../database/connection";
import { groupToMap } from "../../group-to-map";
import type { Triple } from "../readers/read-ptlkb";
import { loadSourceRows } from "../sources/source-rows";
import { chooseSpellings } from "./choose-spellings";
import { createClassWeigher } from "./class-evidence";
import { assignDefinitionIds } from "./definition-ids";
import { assignFrequencies } from "./estimate-frequencies";
import { createLemmatizer } from "./lemmatizer";
import type { Headword, Lexicon } from "./lexicon";
import { findNounGender, listForms } from "./list-forms";
import { removeMarginalHomographs } from "./marginal-homographs";
import { clearDanglingReferences, mergeHeadwords } from "./merge-headwords";
import { orderSenses } from "./order-senses";
import { computeTokenFrequencies, countTokenUses } from "./token-frequencies";
import { isLowPriorityWord, isOffensiveWord } from "./word-flags";

async function loadHeadwords(
  database: Database,
  tokenFrequencies: Map<string, number>,
): Promise<Map<string, Headword>> {
  const wikcionarioRows = chooseSpellings(
    await loadSourceRows(database, "wikcionario"),
    tokenFrequencies,
  );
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
    const sources = {
      wikcionario: wikcionarioForms.get(lemma) ?? [],
      morphobr: morphobrRows.get(lemma) ?? [],
    };
    headword.forms = listForms(headword, sources, headwords);
    for (const sense of headword.senses.filter((item) => item.class === "substantivo")) {
      sense.gender ??= findNounGender(sources.morphobr);
    }
  }
  return headwords;
}

/** Builds the model from the rows that the sources have stored. It writes no row. */
export async function loadLexicon(database: Database): Promise<Lexicon> {
  const tokenFrequencies = computeTokenFrequencies(await loadSourceRows(database, "frequency"));
  const headwords = await loadHeadwords(database, tokenFrequencies);
  const sentences = await loadSourceRows(database, "tatoeba");
  const linksHeadwords = ([subject, , object]: Triple) =>
    headwords.has(subject) && headwords.has(object);
  const sourceTriples = await loadSourceRows(database, "ptlkb", linksHeadwords);
  removeMarginalHomographs(headwords, {
    triples: sourceTriples,
    tokenUses: countTokenUses(sentences),
    tokenFrequencies,
  });
  clearDanglingReferences(headwords);

  const headwordList = [...headwords.values()];
  const triples = sourceTriples.filter(linksHeadwords);
  const offensiveHints = new Set([
    ...(await loadSourceRows(database, "languagetool")),
    ...(await loadSourceRows(database, "negativas")),
  ]);

  const verbFrequencies = assignFrequencies(headwords, tokenFrequencies, sentences);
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
    sentences,
    triples,
    derivations: await loadSourceRows(database, "morphynet"),
    offensiveHints,
  };
}
