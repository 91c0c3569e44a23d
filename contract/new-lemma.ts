import { SEARCH_LENGTH } from "./limits";

const LEMMA_CHARACTERS = /^[\p{Script=Latin}\d '-]+$/u;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Returns whether a member may propose `lemma`, which must be the output of `cleanLemma`. */
export function isValidNewLemma(lemma: string): boolean {
  return (
    lemma.length <= SEARCH_LENGTH.max && LEMMA_CHARACTERS.test(lemma) && LETTER_OR_DIGIT.test(lemma)
  );
}
