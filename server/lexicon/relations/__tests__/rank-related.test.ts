import times from "lodash/times";

import type { Candidate, Evidence } from "../evidence";
import { rankRelated } from "../rank-related";
import type { WordNode } from "../word-graph";

const STRONG_EVIDENCE = { similarity: 0.6 };
const PLAUSIBLE_EVIDENCE = { similarity: 0.3 };
const WEAK_EVIDENCE = { similarity: 0.15 };

function createWord(lemma: string, fields: Partial<WordNode> = {}): WordNode {
  return {
    lemma,
    mainClass: "substantivo",
    category: "neutral",
    frequency: 10,
    logLinkCount: 0,
    headword: { forms: [] },
    senses: [],
    vettedLinks: [],
    sourceLinks: [],
    components: [],
    stems: [],
    ...fields,
  } as WordNode;
}

function createCandidates(
  count: number,
  evidence: Evidence,
  fields: Partial<WordNode> = {},
): Candidate[] {
  return times(count, (index) => ({ target: createWord(`alvo${index}`, fields), evidence }));
}

test("pads a common word to ten related words", () => {
  expect(rankRelated(createWord("chuva"), createCandidates(12, WEAK_EVIDENCE))).toHaveLength(10);
});

test("pads a rare word to only two related words", () => {
  const word = createWord("chuva", { frequency: 1 });
  expect(rankRelated(word, createCandidates(12, PLAUSIBLE_EVIDENCE))).toHaveLength(2);
});

test("offers no weak candidate from a word that has few candidates", () => {
  expect(rankRelated(createWord("chuva"), createCandidates(4, WEAK_EVIDENCE))).toEqual([]);
});

test("extends a group of strong candidates with plausible candidates", () => {
  const candidates = [
    ...createCandidates(6, STRONG_EVIDENCE),
    ...createCandidates(6, PLAUSIBLE_EVIDENCE),
  ];
  expect(rankRelated(createWord("chuva"), candidates)).toHaveLength(12);
});

test("does not associate a noun that a source calls a synonym", () => {
  const candidates = createCandidates(1, { ...STRONG_EVIDENCE, synonymVotes: 1 });
  expect(rankRelated(createWord("chuva"), candidates)).toEqual([]);
});

test("does not associate two similar adjectives", () => {
  const fields = { mainClass: "adjetivo" } as const;
  expect(
    rankRelated(createWord("feliz", fields), createCandidates(1, STRONG_EVIDENCE, fields)),
  ).toEqual([]);
});
