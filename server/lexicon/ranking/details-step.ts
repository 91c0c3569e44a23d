import {
  type ClassGrammar,
  type FormAnalysis,
  transitivitySchema,
  type WordClass,
} from "../../../contract/grammar";
import { buildRuleGrammar } from "../../words/class-grammar";
import type { Headword, Lexicon } from "../model/lexicon";
import { isPersonNoun } from "../model/word-flags";
import { stageTable } from "../storage/stage-table";
import { chooseSentences } from "./choose-sentences";
import type { RankingStep } from "./ranking-step";

function listNominalForms({ forms }: Headword, reason: FormAnalysis["reason"]): string[] {
  return forms
    .filter(({ analyses }) =>
      analyses.some((analysis) => analysis.reason === reason && !analysis.verbCell),
    )
    .map(({ form }) => form);
}

/** Completes the rules' grammar with what the senses and the attested forms say. */
function buildGrammar(headword: Headword, wordClass: WordClass): ClassGrammar {
  const senses = headword.senses.filter((sense) => sense.class === wordClass);
  const grammar = {
    ...buildRuleGrammar(headword.lemma, wordClass),
    gender: senses[0]?.gender ?? null,
    transitivity: transitivitySchema.options.filter((name) =>
      senses.some((sense) => sense.transitivity.includes(name)),
    ),
  };
  if (wordClass !== "substantivo") {
    return grammar;
  }
  if (senses[0]?.isPluralOnly) {
    grammar.plurals = [];
  } else if (grammar.plurals.length === 0) {
    grammar.plurals = listNominalForms(headword, "plural");
  }
  if (grammar.gender === "masculine" && isPersonNoun(headword)) {
    grammar.feminine ??= listNominalForms(headword, "feminine")[0] ?? null;
  }
  return grammar;
}

/** Homographs of different classes may have different origins, so the main class decides. */
function chooseEtymology({ classes, wikcionarioRecords }: Headword): string | null {
  const record = wikcionarioRecords.find((item) => item.class === classes[0] && item.etymology);
  return record?.etymology ?? null;
}

function* listDetailRows(lexicon: Lexicon) {
  const sentencesByLemma = chooseSentences(lexicon);
  for (const [lemma, headword] of lexicon.headwords) {
    yield {
      word_id: lemma,
      grammar: headword.classes.map((wordClass) => buildGrammar(headword, wordClass)),
      etymology: chooseEtymology(headword),
      sentences: sentencesByLemma.get(lemma) ?? [],
    };
  }
}

export const detailsStep: RankingStep = {
  name: "grammar and sentences",
  version: 1,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "word_details",
      keyColumns: ["word_id"],
      valueColumns: ["grammar", "etymology", "sentences"],
      rows: listDetailRows(lexicon),
    }),
  ],
};
