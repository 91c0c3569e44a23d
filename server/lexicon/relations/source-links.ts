import type { Triple } from "../readers/read-ptlkb";
import { LINK_LIST_NAMES, type LinkListName } from "../readers/wikcionario/types";
import type { SourceSignal, WordGraph, WordNode } from "./word-graph";

/** For "A RELATION B": the signal of B as a target of A, then that of A as a target of B. */
const TRIPLE_SIGNALS: [relation: RegExp, signals: [SourceSignal, SourceSignal]][] = [
  [/^SINONIMO/, ["synonymVotes", "synonymVotes"]],
  [/^ANTONIMO/, ["antonymVotes", "antonymVotes"]],
  [/^HIPERONIMO/, ["narrowerVotes", "broaderVotes"]],
  [/^PARTE_DE$/, ["wholeVotes", "partVotes"]],
];

const LIST_SIGNALS: Partial<Record<LinkListName, SourceSignal>> = {
  synonyms: "listedSynonym",
  antonyms: "listedAntonym",
};

/** A broader verb that only one resource gives is close to random: ir for castrar. */
function isUsable([, relation, , resourceCount]: Triple): boolean {
  return resourceCount > 1 || relation !== "HIPERONIMO_ACCAO_DE";
}

export function addTripleLinks({ findByLemma }: WordGraph, triples: Triple[]): void {
  for (const [subjectLemma, relation, objectLemma, value] of triples.filter(isUsable)) {
    const subject = findByLemma(subjectLemma);
    const object = findByLemma(objectLemma);
    const [signal, reverseSignal] = TRIPLE_SIGNALS.find(([pattern]) =>
      pattern.test(relation),
    )?.[1] ?? ["otherVotes", "otherVotes"];
    if (subject && object) {
      subject.sourceLinks.push({ target: object, signal, value });
      object.sourceLinks.push({ target: subject, signal: reverseSignal, value });
    }
  }
}

export function addWikcionarioLinks(word: WordNode, { findByLemma }: WordGraph): void {
  const linkLists: Partial<Record<LinkListName, string[]>>[] = [
    ...word.headword.wikcionarioRecords.map(({ links }) => links),
    ...word.senses.flatMap(({ sense, weight }) =>
      sense.source === "wikcionario" && weight > 0 ? sense : [],
    ),
  ];
  for (const name of LINK_LIST_NAMES) {
    const signal = LIST_SIGNALS[name] ?? "listedRelated";
    const lemmas = linkLists.flatMap((lists) => lists[name] ?? []);
    for (const target of lemmas.flatMap((lemma) => findByLemma(lemma) ?? [])) {
      word.sourceLinks.push({ target, signal, value: 1 });
      target.sourceLinks.push({ target: word, signal, value: 1 });
    }
  }
}
