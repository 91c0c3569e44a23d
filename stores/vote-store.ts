import type { QueryClient } from "@tanstack/react-query";
import { create } from "zustand";

import type { VoteResult } from "../contract/definitions";
import { updateCachedDefinition } from "../services/word-queries";
import { handleWriteError } from "./member-actions";
import type { RequestApi } from "./request-api";

/** Null removes the member's vote. */
type Vote = VoteResult["myVote"];
type VoteContext = { requestApi: RequestApi; queryClient: QueryClient };

/** `pendingVotes` maps a definition id to the latest vote that the server has not yet confirmed. */
export const useVoteStore = create(() => ({ pendingVotes: new Map<string, Vote>() }));

function getPendingVote(definitionId: string): Vote | undefined {
  return useVoteStore.getState().pendingVotes.get(definitionId);
}

function setPendingVote(definitionId: string, vote: Vote): void {
  const pendingVotes = new Map(useVoteStore.getState().pendingVotes).set(definitionId, vote);
  useVoteStore.setState({ pendingVotes });
}

function clearPendingVote(definitionId: string): void {
  const pendingVotes = new Map(useVoteStore.getState().pendingVotes);
  pendingVotes.delete(definitionId);
  useVoteStore.setState({ pendingVotes });
}

function requestVote(requestApi: RequestApi, definitionId: string, vote: Vote) {
  return vote === null
    ? requestApi("deleteVote", { querystring: { definitionId } })
    : requestApi("putVote", { body: { definitionId, value: vote } });
}

/** Sends `vote`, then the pending vote if it changed in the meantime. */
async function syncVote(context: VoteContext, definitionId: string, vote: Vote): Promise<void> {
  const result = await requestVote(context.requestApi, definitionId, vote);
  await updateCachedDefinition(context.queryClient, definitionId, result);
  const latestVote = getPendingVote(definitionId);
  if (latestVote === undefined || latestVote === vote) {
    clearPendingVote(definitionId);
  } else {
    await syncVote(context, definitionId, latestVote);
  }
}

/** Applies `vote` optimistically, with at most one request in flight per definition. */
export function castVote(context: VoteContext, definitionId: string, vote: Vote): void {
  const isRequestInFlight = getPendingVote(definitionId) !== undefined;
  setPendingVote(definitionId, vote);
  if (isRequestInFlight) {
    return;
  }
  syncVote(context, definitionId, vote).catch((error: unknown) => {
    const failedVote = getPendingVote(definitionId) ?? null;
    clearPendingVote(definitionId);
    handleWriteError(error, () => castVote(context, definitionId, failedVote));
  });
}
