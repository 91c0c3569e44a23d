import { createRecord } from "../../../test/server/import-fixture";
import type { TestServer } from "../../../test/server/test-server";

/** Builds one Wikcionário record per key of `sensesByWord`. */
export function createRecords(pos: string, sensesByWord: object): string[] {
  return Object.entries(sensesByWord).map(([word, senses]) =>
    createRecord(word, pos, [senses].flat()),
  );
}

export function requestReverse(server: TestServer, q: string, filters: object = {}) {
  return server.request("GET", `/reverse?${new URLSearchParams({ q, ...filters }).toString()}`);
}

export async function listResultIds(server: TestServer, q: string, filters: object = {}) {
  const { body } = await requestReverse(server, q, filters);
  return body.words.map(({ id }) => id);
}

export function listHighlightedTexts({ definition, highlights }): string[] {
  return highlights.map(({ start, end }) => definition.slice(start, end));
}
