import { insertWord } from "../../../test/server/insert-word";
import { createTestDatabase, type TestDatabase } from "../../../test/server/test-database";
import { insertNumberedWords, updateLastDefinition } from "../../../test/server/word-fixtures";
import { listLatestWords } from "../latest-words";

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(() => testDatabase.pool.query("truncate words cascade"));
afterAll(() => testDatabase.drop());

function insertDatedWord(lemma: string, date: string, columns = {}) {
  return insertWord(testDatabase.database, lemma, ["Uma definição."], {
    created_at: new Date(date),
    ...columns,
  });
}

async function readPage(cursor?: string) {
  const { words, nextCursor } = await listLatestWords(testDatabase.database, cursor);
  return { wordIds: words.map((word) => word.id), nextCursor };
}

async function readRemainingWordIds(cursor: string | null): Promise<string[]> {
  if (!cursor) {
    return [];
  }
  const page = await readPage(cursor);
  return [...page.wordIds, ...(await readRemainingWordIds(page.nextCursor))];
}

test("lists members' words, then slang and discoveries, before newer bulk imports", async () => {
  await insertDatedWord("sextar", "2027-01-01", { is_member_word: true });
  await insertDatedWord("treta", "2027-01-02", { collection: "slang" });
  await insertDatedWord("arrebol", "2027-01-03", { collection: "discovery" });
  await insertDatedWord("casa", "2027-01-04", { collection: "everyday" });
  await insertDatedWord("ábaco", "2027-01-05");

  expect((await readPage()).wordIds).toEqual(["sextar", "arrebol", "treta", "casa", "ábaco"]);
});

test("mixes the slang and discoveries of one import", async () => {
  await insertNumberedWords(testDatabase.database, "giria", 30, { collection: "slang" });
  await insertNumberedWords(testDatabase.database, "achado", 30, { collection: "discovery" });

  const slangCount = (await readPage()).wordIds.filter((id) => id.startsWith("giria")).length;

  expect(slangCount).toBeGreaterThan(5);
  expect(slangCount).toBeLessThan(15);
});

test("has no next cursor when the words fill exactly one page", async () => {
  await insertNumberedWords(testDatabase.database, "palavra", 20);

  expect(await readPage()).toMatchObject({ wordIds: { length: 20 }, nextCursor: null });
});

test.each([
  ["a word is published", () => insertDatedWord("sextar", "2027-02-01", { is_member_word: true })],
  [
    "the cursor's word is unpublished",
    (wordId: string) => updateLastDefinition(testDatabase.database, wordId, { status: "hidden" }),
  ],
])(
  "pages without gaps or repeats when %s between pages",
  async (_description, changeDictionary) => {
    const expectedWordIds = [
      ...(await insertNumberedWords(testDatabase.database, "giria", 30, { collection: "slang" })),
      ...(await insertNumberedWords(testDatabase.database, "palavra", 45)),
    ];
    const firstPage = await readPage();

    await changeDictionary(firstPage.wordIds.at(-1)!);

    const wordIds = [...firstPage.wordIds, ...(await readRemainingWordIds(firstPage.nextCursor))];
    expect(wordIds.toSorted()).toEqual(expectedWordIds.toSorted());
  },
);
