/** The score of a word that fully covers every term of a description. */
export const COVERAGE_WEIGHT = 23;

/**
 * Returns how well a word covers one term, from 0 to 1. `evidence` is the sum of the squared
 * strengths of its matches, so that one strong match outweighs several weak ones.
 */
export function getCoverage(evidence: number): number {
  return 1 - Math.exp(-Math.sqrt(evidence));
}
