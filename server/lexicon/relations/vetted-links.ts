import { RELATED_KINDS } from "../../../contract/words";
import type { Relation } from "../../database/tables/relations";
import { GROUP_CLUSTERS, GROUP_NAMES, GROUP_SYNONYM_SETS } from "./group-words";
import type { SenseNode, VettedLink, WordGraph, WordNode } from "./word-graph";

type RelationKind = Relation["kind"];

/** What A is to B, given what B is to A. */
const REVERSE_KINDS: Record<RelationKind, RelationKind> = {
  synonym: "synonym",
  antonym: "antonym",
  family: "family",
  broader: "narrower",
  narrower: "broader",
  part: "whole",
  whole: "part",
  collective: "associated",
  associated: "associated",
  expression: "associated",
};

type LinkList = { kind: RelationKind; lemmas: string[]; sense?: SenseNode };

function listOwnLists({ senses, headword: { ownEntry } }: WordNode): LinkList[] {
  if (!ownEntry) {
    return [];
  }
  return [
    ...senses
      .filter(({ sense, weight }) => sense.source === "verbete" && weight > 0)
      .flatMap((sense): LinkList[] => [
        { kind: "synonym", lemmas: sense.sense.synonyms, sense },
        { kind: "antonym", lemmas: sense.sense.antonyms, sense },
      ]),
    ...RELATED_KINDS.map((kind) => ({ kind, lemmas: ownEntry[kind] })),
  ];
}

function listGroupLists({ lemma }: WordNode): LinkList[] {
  if (!GROUP_NAMES.has(lemma)) {
    return [];
  }
  const clusters = GROUP_CLUSTERS.filter(({ names }) => names.includes(lemma));
  return [
    {
      kind: "synonym",
      lemmas: GROUP_SYNONYM_SETS.filter((lemmas) => lemmas.includes(lemma)).flat(),
    },
    { kind: "associated", lemmas: clusters.flatMap(({ names, topics }) => [...topics, ...names]) },
  ];
}

/** Adds the links of our own entries and of the group clusters, then the reverse of each. */
export function addVettedLinks({ words, findByLemma }: WordGraph): void {
  for (const word of words) {
    for (const { kind, lemmas, sense } of [...listOwnLists(word), ...listGroupLists(word)]) {
      const targets = lemmas.flatMap((lemma) => findByLemma(lemma) ?? []);
      word.vettedLinks.push(
        ...targets.map((target) => ({ target, kind, isReversed: false, sense })),
      );
    }
  }
  for (const word of words) {
    for (const { target, kind, sense } of word.vettedLinks.filter((link) => !link.isReversed)) {
      target.vettedLinks.push({ target: word, kind: REVERSE_KINDS[kind], isReversed: true, sense });
      word.isVetted = true;
      target.isVetted = true;
    }
  }
}

/** Finds the link that `word` states to `target`, or else the reverse of one that `target` states. */
export function findVettedLink(word: WordNode, target: WordNode): VettedLink | undefined {
  return word.vettedLinks.find((link) => link.target === target);
}
