import mapValues from "lodash/mapValues";
import sum from "lodash/sum";

import type { WordClass } from "../../../contract/grammar";
import type { Triple } from "../readers/read-ptlkb";
import type { Headword } from "./lexicon";
import type { ClassEvidence } from "./order-senses";

const CLASS_BY_RELATION: Record<string, WordClass> = {
  SINONIMO_N_DE: "substantivo",
  SINONIMO_ADJ_DE: "adjetivo",
  SINONIMO_V_DE: "verbo",
  SINONIMO_ADV_DE: "advérbio",
};

const ADJECTIVE_SUFFIX = /...(al|ico|oso|vel)$/;

const SUFFIX_EVIDENCE_WEIGHT = 0.6;
const SYNONYM_EVIDENCE_WEIGHT = 2;
const VERB_EVIDENCE_WEIGHT = 3;
/** Added to a word's synonym count, so that one or two synonyms are weak evidence. */
const SYNONYM_COUNT_SMOOTHING = 3;

function countSynonymsByClass(triples: Triple[]): Map<string, ClassEvidence> {
  const countsByLemma = new Map<string, ClassEvidence>();
  for (const [subject, relation, object, resourceCount] of triples) {
    const wordClass = CLASS_BY_RELATION[relation];
    if (!wordClass) {
      continue;
    }
    for (const lemma of [subject, object]) {
      const counts = countsByLemma.get(lemma) ?? {};
      counts[wordClass] = (counts[wordClass] ?? 0) + resourceCount;
      countsByLemma.set(lemma, counts);
    }
  }
  return countsByLemma;
}

/** Returns a function that weighs a headword's classes by its synonyms, suffix and verb forms. */
export function createClassWeigher(triples: Triple[], verbFrequencies: Map<Headword, number>) {
  const countsByLemma = countSynonymsByClass(triples);

  return (headword: Headword): ClassEvidence => {
    const counts = countsByLemma.get(headword.lemma) ?? {};
    const total = sum(Object.values(counts)) + SYNONYM_COUNT_SMOOTHING;
    const evidence = mapValues(counts, (count = 0) => (SYNONYM_EVIDENCE_WEIGHT * count) / total);
    if (ADJECTIVE_SUFFIX.test(headword.lemma)) {
      evidence.adjetivo = (evidence.adjetivo ?? 0) + SUFFIX_EVIDENCE_WEIGHT;
    }
    if (headword.frequency > 0) {
      const verbShare = (verbFrequencies.get(headword) ?? 0) / headword.frequency;
      evidence.verbo = (evidence.verbo ?? 0) + VERB_EVIDENCE_WEIGHT * (2 * verbShare - 1);
    }
    return evidence;
  };
}
