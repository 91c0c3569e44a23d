import { stringify } from "yaml";

import type { WordEntry } from "../../contract/words";
import { parseWordList } from "../../server/portuguese/word-list";
import type { TestServer } from "./test-server";

/** Builds the YAML of an own entry. `sense` and `fields` are merged into its main sense and into it. */
export function createOwnEntry(
  lemma: string,
  text: string,
  { sense = {}, ...fields }: Record<string, any> = {},
): string {
  const main = { class: "s.m.", text, example: "Um exemplo.", ...sense };
  return stringify({ [lemma]: { ...fields, senses: { main, ...fields.senses } } });
}

/** Builds lines of the frequency list that make `lemmas` common words. */
export function createFrequencyLines(lemmas: string): string[] {
  return parseWordList(lemmas).map((lemma) => `${lemma} 1000`);
}

export async function getEntry(server: TestServer, wordId: string): Promise<WordEntry> {
  const { status, body } = await server.request("GET", `/words/${encodeURIComponent(wordId)}`);
  expect(status).toBe(200);
  return body;
}

/** Maps each word that the entry of `wordId` leads to, on any tab, to the kind of the relation. */
export async function getRelationKinds(
  server: TestServer,
  wordId: string,
): Promise<Record<string, string>> {
  const { synonyms, antonyms, related } = await getEntry(server, wordId);
  return Object.fromEntries([
    ...synonyms.map(({ id }) => [id, "synonym"]),
    ...antonyms.map(({ id }) => [id, "antonym"]),
    ...related.map(({ id, kind }) => [id, kind]),
  ]);
}
