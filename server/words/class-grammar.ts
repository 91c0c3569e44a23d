import type { ClassGrammar, WordClass } from "../../contract/grammar";
import { classifyVerb } from "../portuguese/conjugation/conjugate";
import { findFeminine, listPlurals } from "../portuguese/nominal-inflection";

/** Returns the grammar that the rules alone give for `lemma` in `wordClass`. */
export function buildRuleGrammar(lemma: string, wordClass: WordClass): ClassGrammar {
  const isNominal = wordClass === "substantivo" || wordClass === "adjetivo";
  return {
    class: wordClass,
    gender: null,
    transitivity: [],
    verbType: wordClass === "verbo" ? classifyVerb(lemma) : null,
    plurals: isNominal ? listPlurals(lemma) : [],
    feminine: findFeminine(lemma, wordClass),
  };
}
