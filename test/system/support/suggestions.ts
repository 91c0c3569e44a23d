import type { Suggestion } from "../../../contract/search";
import type { TestServer, TestUser } from "../../server/test-server";

/** Reads a word's gloss from a cached route. Returns undefined when the word is not suggested. */
export async function readSuggestedGloss(server: TestServer, wordId: string, user?: TestUser) {
  const path = `/words/suggest?q=${encodeURIComponent(wordId)}`;
  const words: Suggestion[] = (await server.request("GET", path, { user })).body.words;
  return words.find(({ id }) => id === wordId)?.gloss;
}
