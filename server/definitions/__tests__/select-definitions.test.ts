import { definitionSchema } from "../../../contract/definitions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestDatabase, type TestDatabase } from "../../../test/server/test-database";
import { listWordDefinitions } from "../select-definitions";

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
afterAll(() => testDatabase.drop());

function updateDefinition(id: string, columns: object) {
  return testDatabase.database
    .updateTable("definitions")
    .set(columns)
    .where("id", "=", id)
    .execute();
}

function listAsReader(wordId: string) {
  return listWordDefinitions(testDatabase.database, wordId, null);
}

test("returns exactly the fields of the contract", async () => {
  await insertWord(testDatabase.database, "casa", ["Lugar onde se mora."]);

  const [definition] = await listAsReader("casa");

  expect(definition).toEqual(definitionSchema.parse(definition));
});

test("orders by score, then by creation time, then by position", async () => {
  const ids = await insertWord(testDatabase.database, "ponto", ["A.", "B.", "C.", "D."]);
  await updateDefinition(ids[0], { created_at: new Date("2027-06-01") });
  await updateDefinition(ids[3], { score: 1 });

  const definitions = await listAsReader("ponto");

  expect(definitions.map(({ text }) => text)).toEqual(["D.", "B.", "C.", "A."]);
});

test.each([
  ["pendente", { status: "pending" }],
  ["rejeitado", { status: "rejected" }],
  ["oculto", { status: "hidden" }],
  ["retirado", { is_retired: true }],
])("omits the definition of %s with %j", async (wordId, columns) => {
  const [id] = await insertWord(testDatabase.database, wordId, ["Texto qualquer."]);
  await updateDefinition(id, columns);

  expect(await listAsReader(wordId)).toEqual([]);
});

test("includes the summary of a referenced word", async () => {
  await insertWord(testDatabase.database, "mandioca", ["Raiz comestível."]);
  const [id] = await insertWord(testDatabase.database, "aipim", ["O mesmo que mandioca."]);
  await updateDefinition(id, { reference_word_id: "mandioca" });

  const [definition] = await listAsReader("aipim");

  expect(definition.reference).toMatchObject({ id: "mandioca", gloss: "Raiz comestível." });
});
