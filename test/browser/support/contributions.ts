import type { Page } from "@playwright/test";

import type { Session } from "../../../contract/accounts";
import type { Definition } from "../../../contract/definitions";
import { createApiClient } from "../../../services/api-client";
import { BASE_URL } from "./environment";

const apiClient = createApiClient(BASE_URL);

export function submitDefinition({ token }: Session, wordId: string, text: string) {
  const body = { wordId, text, class: "substantivo" } as const;
  return apiClient.request("createDefinition", { body }, { token, language: "pt" });
}

export function publishDefinition({ token }: Session, { id }: Definition) {
  const input = { params: { id, action: "publish" }, body: {} } as const;
  return apiClient.request("moderateDefinition", input, { token, language: "pt" });
}

export function flagAsSpam({ token }: Session, { id }: Definition) {
  const body = { definitionId: id, reason: "spam" } as const;
  return apiClient.request("createFlag", { body }, { token, language: "pt" });
}

export function castUpvote({ token }: Session, { id }: Definition) {
  const body = { definitionId: id, value: 1 } as const;
  return apiClient.request("putVote", { body }, { token, language: "pt" });
}

export async function listDefinitions(wordId: string) {
  const input = { params: { id: wordId } };
  const entry = await apiClient.request("getWord", input, { token: null, language: "pt" });
  return entry.definitions;
}

export function getCard(page: Page, definitionText: string) {
  return page.getByRole("article").filter({ hasText: definitionText });
}
