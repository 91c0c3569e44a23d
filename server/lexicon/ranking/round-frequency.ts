const SIGNIFICANT_DIGITS = 3;
const MIN_FREQUENCY = 0.001;

/** Rounds a frequency for storage, so that a small change in a source rewrites few rows. */
export function roundFrequency(frequency: number): number {
  return frequency < MIN_FREQUENCY ? 0 : Number(frequency.toPrecision(SIGNIFICANT_DIGITS));
}
