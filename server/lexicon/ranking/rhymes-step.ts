import { sql } from "kysely";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import type { Syllable, WordClass } from "../../../contract/grammar";
import { groupToMap } from "../../group-to-map";
import { guessVowelQuality, hasAmbiguousVowel, readVowelQuality } from "../../portuguese/rhyme";
import { HETEROPHONES } from "../../portuguese/vowel-quality-rules";
import { buildRhymeRows, type Reading } from "../../words/rhyme-rows";
import type { Headword, Lexicon } from "../model/lexicon";
import type { Pronunciation } from "../readers/read-wikipron";
import { loadSourceRows } from "../sources/source-rows";
import { stageTable } from "../storage/stage-table";
import type { RankingStep } from "./ranking-step";
import { roundFrequency } from "./round-frequency";

const MAX_UNLISTED_FREQUENCY = 0.2;
const TYPICAL_RELATION_COUNT = 10;

function listOwnReadings({ ownEntry, senses }: Headword): Reading[] {
  const readings = senses.flatMap(({ key, definitionId }) => {
    const vowel = ownEntry?.senses.find((sense) => sense.key === key)?.vowel ?? ownEntry?.vowel;
    return vowel ? [{ vowel, definitionId }] : [];
  });
  return uniqBy(readings, "vowel");
}

/** Returns the vowel on which all of WikiPron's lines for the word agree, if there is one. */
export function findAttestedVowel(syllables: Syllable[], pronunciations: Pronunciation[]) {
  const vowels = uniq(
    pronunciations.flatMap(([, phonemes]) => readVowelQuality(syllables, phonemes) ?? []),
  );
  return vowels.length === 1 ? vowels[0] : undefined;
}

function listReadings(
  headword: Headword,
  mainClass: WordClass,
  pronunciations: Pronunciation[],
): Reading[] {
  const { lemma, syllables } = headword;
  const ownReadings = hasAmbiguousVowel(syllables) ? listOwnReadings(headword) : [];
  if (ownReadings.length > 1) {
    return ownReadings;
  }
  const mainVowel =
    ownReadings[0]?.vowel ??
    findAttestedVowel(syllables, pronunciations) ??
    guessVowelQuality(syllables, mainClass);
  const vowels = HETEROPHONES.has(lemma)
    ? uniq([mainVowel, "open", "closed"] as const)
    : [mainVowel];
  return vowels.map((vowel) => ({ vowel, definitionId: null }));
}

/** Orders the words that the frequency list lacks: our own entries, then by number of relations. */
function estimateUnlistedFrequency({ ownEntry }: Headword, relationCount: number): number {
  const familiarity = ownEntry ? 1 : relationCount / (relationCount + TYPICAL_RELATION_COUNT);
  return MAX_UNLISTED_FREQUENCY * familiarity;
}

function* listRhymeRows({ headwords, triples }: Lexicon, pronunciations: Pronunciation[]) {
  const pronunciationsByWord = groupToMap(pronunciations, ([word]) => word);
  const triplesByObject = groupToMap(triples, ([, , object]) => object);
  for (const [lemma, headword] of headwords) {
    const frequency = Math.max(
      headword.frequency,
      estimateUnlistedFrequency(headword, triplesByObject.get(lemma)?.length ?? 0),
    );
    const [mainClass = "substantivo"] = headword.classes;
    const isExcluded = headword.isOffensive || headword.isLowPriority;
    const rows = buildRhymeRows(
      { lemma, syllables: headword.syllables, mainClass, isExcluded },
      listReadings(headword, mainClass, pronunciationsByWord.get(lemma) ?? []),
    );
    yield* rows.map((row) => ({
      ...row,
      frequency: roundFrequency(frequency),
      is_from_member: false,
    }));
  }
}

export const rhymesStep: RankingStep = {
  name: "rhymes",
  version: 1,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "rhymes",
      keyColumns: ["word_id", "reading_index"],
      valueColumns: [
        "vowel",
        "definition_id",
        "rhyme_key",
        "ending",
        "syllable_count",
        "frequency",
        "is_listed",
        "is_from_member",
      ],
      rows: listRhymeRows(lexicon, await loadSourceRows(connection.database, "wikipron")),
      scope: sql`not is_from_member`,
    }),
  ],
};
