/** Maps a non-negative `value` to the range from 0 to 1, and `midpoint` to 0.5. */
export function applySaturation(value: number, midpoint: number): number {
  return value / (value + midpoint);
}
