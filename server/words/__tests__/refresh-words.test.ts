import { insertWord } from "../../../test/server/insert-word";
import { createTestDatabase, type TestDatabase } from "../../../test/server/test-database";
import { refreshWords } from "../refresh-words";

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(() => testDatabase.drop());

async function refreshAndReadWord(wordId: string) {
  const { database } = testDatabase;
  await database
    .transaction()
    .execute((transaction) =>
      refreshWords(transaction, { wordIds: [wordId], kind: "visibility", now: new Date() }),
    );
  return database
    .selectFrom("words")
    .selectAll()
    .where("id", "=", wordId)
    .executeTakeFirstOrThrow();
}

test("takes the gloss from the definition with the highest score", async () => {
  const [, secondId] = await insertWord(testDatabase.database, "manga", [
    "Uma fruta.",
    "Parte da camisa.",
  ]);
  await testDatabase.pool.query("update definitions set score = 1 where id = $1", [secondId]);

  expect((await refreshAndReadWord("manga")).gloss).toBe("Parte da camisa.");
});

test("truncates a long gloss between words", async () => {
  await insertWord(testDatabase.database, "ladainha", ["Palavras repetidas, ".repeat(20)]);

  expect((await refreshAndReadWord("ladainha")).gloss).toMatch(/^.{140,160} repetidas…$/);
});

test("unpublishes a word whose only definition is hidden", async () => {
  await insertWord(testDatabase.database, "sigilo", ["Algo que não se conta."]);
  await testDatabase.pool.query(
    "update definitions set status = 'hidden' where word_id = 'sigilo'",
  );

  expect(await refreshAndReadWord("sigilo")).toMatchObject({ is_published: false, gloss: "" });
});

test("removes a hidden definition from the gloss of a word that refers to it", async () => {
  const { database, pool } = testDatabase;
  await insertWord(database, "mofo", ["Texto impróprio."]);
  await insertWord(database, "bolor", ["O mesmo que mofo."]);
  await pool.query("update definitions set reference_word_id = 'mofo' where word_id = 'bolor'");
  expect((await refreshAndReadWord("bolor")).gloss).toBe("O mesmo que mofo. Texto impróprio.");

  await pool.query("update definitions set status = 'hidden' where word_id = 'mofo'");
  await refreshAndReadWord("mofo");

  const { rows } = await pool.query("select gloss from words where id = 'bolor'");
  expect(rows).toEqual([{ gloss: "O mesmo que mofo." }]);
});
