import sumBy from "lodash/sumBy";
import without from "lodash/without";

import type { Paradigm, Slot } from "./paradigms";

const ITERATION_COUNT = 20;

/** Scales `slots` to add up to `frequency`. What a slot's cap cuts off goes to the other slots. */
function distributeFrequency(frequency: number, slots: Slot[]): void {
  const scale = frequency / sumBy(slots, (slot) => slot.frequency);
  const cappedSlot = slots.find((slot) => slot.frequency * scale > slot.maxFrequency);
  if (cappedSlot) {
    cappedSlot.frequency = cappedSlot.maxFrequency;
    distributeFrequency(frequency - cappedSlot.frequency, without(slots, cappedSlot));
    return;
  }
  for (const slot of slots) {
    slot.frequency *= scale;
  }
}

/**
 * Sets `frequency` on every slot by expectation-maximization: a token such as "casa" is shared in
 * proportion to what the other forms of casa and of casar predict for it.
 */
export function shareTokenFrequencies(
  paradigms: Paradigm[],
  slotsByToken: Map<string, Slot[]>,
  tokenFrequencies: Map<string, number>,
): void {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const { slots, totalWeight } of paradigms) {
      const paradigmFrequency = iteration === 0 ? 1 : sumBy(slots, (slot) => slot.frequency);
      for (const slot of slots) {
        slot.frequency = (paradigmFrequency * slot.weight) / totalWeight;
      }
    }
    for (const [token, slots] of slotsByToken) {
      distributeFrequency(tokenFrequencies.get(token) ?? 0, slots);
    }
  }
}
