import { insertWord } from "../../../test/server/insert-word";
import { createTestDatabase, type TestDatabase } from "../../../test/server/test-database";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";
import { getRandomBatch } from "../random-batch";

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(async () => {
  await testDatabase.pool.query("truncate words cascade");
  await insertWord(testDatabase.database, "auê", ["Confusão."], { collection: "slang" });
});
afterAll(() => testDatabase.drop());

async function listBatchWordIds() {
  return (await getRandomBatch(testDatabase.database)).map((word) => word.id);
}

describe("with more words than a batch holds", () => {
  beforeEach(() =>
    insertNumberedWords(testDatabase.database, "achado", 200, { collection: "discovery" }),
  );

  test("returns 60 distinct words", async () => {
    expect(new Set(await listBatchWordIds()).size).toBe(60);
  });

  test("returns different words on each call", async () => {
    expect(new Set(await listBatchWordIds())).not.toEqual(new Set(await listBatchWordIds()));
  });
});

test.each([
  ["a proper name", "Bahia", { class: "nome próprio" }],
  ["an affix", "-inho", { class: "afixo" }],
  ["an abbreviation", "blz", { collection: "slang" }],
  ["very common slang", "tipo", { collection: "slang", frequency: 500 }],
  ["a long idiom", "tirar o cavalinho da chuva", { collection: "slang" }],
  ["an everyday word", "casa", { collection: "everyday" }],
] as const)("omits %s", async (_description, lemma, columns) => {
  await insertWord(testDatabase.database, lemma, ["Uma definição."], columns);

  expect(await listBatchWordIds()).toEqual(["auê"]);
});

test.each([
  [
    "an imported pointer",
    { source: "wikcionario", text: "O mesmo que auê.", reference_word_id: "auê" },
  ],
  ["pejorative", { labels: ["pejorative"] }],
])("omits a word whose gloss is %s", async (_description, columns) => {
  await insertWord(testDatabase.database, "barraco", ["Briga."], { collection: "slang" });
  await updateLastDefinition(testDatabase.database, "barraco", columns);

  expect(await listBatchWordIds()).toEqual(["auê"]);
});
