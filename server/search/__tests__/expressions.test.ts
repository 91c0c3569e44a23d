import { insertWord } from "../../../test/server/insert-word";
import { createSearchServer, type SearchServer } from "./search-fixture";

let server: SearchServer;
beforeAll(async () => {
  server = await createSearchServer();
});
afterAll(() => server.close());

test.each([
  ["pagar", "pagar mico", "its first word"],
  ["mico", "pagar mico", "its last word"],
  ["micos", "pagar mico", "a form of its word"],
  ["bota", "bater as botas", "the lemma of its word"],
  ["bateu as botas", "bater as botas", "its inflected text"],
  ["mico pagar", "pagar mico", "its words in another order"],
  ["pagou mi", "pagar mico", "its inflected text, partly typed"],
  ["supet", "de supetão", "the start of a word that is no headword"],
  ["chuva", "guarda-chuva", "an element of a compound"],
])("%j finds %j by %s", async (text, id) => {
  expect(await server.listSuggestions(text)).toContainEqual(
    expect.objectContaining({ id, match: "expression" }),
  );
});

test("an expression must have every typed main word", async () => {
  expect(await server.listSuggestedIds("pagar botas")).toEqual([]);
});

test("an article does not find the expressions that have it", async () => {
  expect(await server.listSuggestedIds("as")).not.toContain("bater as botas");
});

test("an expression is listed although its word has ten commoner completions", async () => {
  for (const letter of "abcdefghij") {
    await insertWord(server.database, `balde${letter}`, ["Um sentido."], { frequency: 100 });
  }

  expect(await server.listSuggestedIds("balde")).toContain("chutar o balde");
});

test("a form lists only three of the expressions of its lemma", async () => {
  const suggestions = await server.listSuggestions("queremos");

  expect(suggestions.filter(({ match }) => match === "expression")).toHaveLength(3);
});
