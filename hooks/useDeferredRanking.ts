import debounce from "lodash/debounce";
import isEqual from "lodash/isEqual";
import { useEffect, useState } from "react";

import type { Definition } from "../contract/definitions";
import { rankDefinitions, type DefinitionRanking } from "../services/definition-ranking";
import { useVoteStore } from "../stores/vote-store";

export const REORDER_DELAY_MS = 2000;

/** Returns the ranking of `definitions`, updated only after REORDER_DELAY_MS without a vote. */
export function useDeferredRanking(definitions: Definition[]): DefinitionRanking {
  const [ranking, setRanking] = useState(() => rankDefinitions(definitions));

  useEffect(() => {
    const scheduleUpdate = debounce(() => {
      const latestRanking = rankDefinitions(definitions);
      const hasPendingVotes = useVoteStore.getState().pendingVotes.size > 0;
      if (!hasPendingVotes && !isEqual(latestRanking, ranking)) {
        setRanking(latestRanking);
      }
    }, REORDER_DELAY_MS);
    scheduleUpdate();
    const unsubscribe = useVoteStore.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [definitions, ranking]);

  return ranking;
}
