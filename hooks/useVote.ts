import { useQueryClient } from "@tanstack/react-query";

import type { Definition, VoteValue } from "../contract/definitions";
import { playSelectionHaptic } from "../services/haptics";
import { runAsMember } from "../stores/member-actions";
import { castVote, useVoteStore } from "../stores/vote-store";
import { useServices } from "./useServices";

/** Returns the server's score and vote with the member's pending vote applied. */
export function useVote(definition: Definition) {
  const { requestApi } = useServices();
  const queryClient = useQueryClient();
  const pendingVote = useVoteStore((state) => state.pendingVotes.get(definition.id));
  const myVote = pendingVote === undefined ? definition.myVote : pendingVote;
  const score = definition.score - (definition.myVote ?? 0) + (myVote ?? 0);

  function toggleVote(value: VoteValue) {
    runAsMember(() => {
      playSelectionHaptic();
      castVote({ requestApi, queryClient }, definition.id, value === myVote ? null : value);
    });
  }

  return { score, myVote, toggleVote };
}
