import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { waitUntil } from "../../../test/server/wait-until";
import { updateLastDefinition } from "../../../test/server/word-fixtures";
import { selectFeaturableWords } from "../featurable-words";

let server: TestServer;
let secondDefinitionId: string;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  await server.pool.query("truncate words cascade");
  await insertWord(server.database, "palavrão", ["Termo grosseiro."], { is_offensive: true });
  [, secondDefinitionId] = await insertWord(
    server.database,
    "badalo",
    ["Peça que bate no sino.", "Outro sentido."],
    { collection: "discovery" },
  );
});
afterAll(() => server.close());

async function listFeaturableWordIds() {
  const rows = await selectFeaturableWords(server.database).select("words.id").execute();
  return rows.map((row) => row.id);
}

test("excludes an offensive word", async () => {
  expect(await listFeaturableWordIds()).toEqual(["badalo"]);
});

test("excludes a member's expression that contains an offensive word", async () => {
  await insertWord(server.database, "pra palavrão", ["Em grande quantidade."]);
  await updateLastDefinition(server.database, "pra palavrão", { source: "member" });

  expect(await listFeaturableWordIds()).toEqual(["badalo"]);
});

test.each([
  ["is vulgar", { labels: ["vulgar"] }],
  ["is offensive", { labels: ["slang", "offensive"] }],
  ["is imported and pejorative", { source: "wikcionario", labels: ["pejorative"] }],
  ["contains an offensive word", { source: "member", text: "Palavrão, no bar." }],
  ["contains an offensive word in capitals", { source: "member", text: "É um PALAVRÃO!" }],
  ["is explicit and unlabelled", { source: "member", text: "O órgão genital masculino." }],
])("excludes a word whose best definition %s", async (_description, columns) => {
  await updateLastDefinition(server.database, "badalo", { ...columns, score: 1 });

  expect(await listFeaturableWordIds()).toEqual([]);
});

test("excludes a word whose best definition contains the plural of an offensive word", async () => {
  await insertWord(server.database, "ofensa", ["Termo grosseiro."], { is_offensive: true });
  await updateLastDefinition(server.database, "badalo", {
    source: "member",
    text: "Muitas ofensas.",
    score: 1,
  });

  expect(await listFeaturableWordIds()).toEqual([]);
});

test("excludes an imported word that lists its vulgar sense last", async () => {
  await server.pool.query("update definitions set source = 'wikcionario'");
  await updateLastDefinition(server.database, "badalo", { labels: ["vulgar"] });

  expect(await listFeaturableWordIds()).toEqual([]);
});

test("excludes a pointer to a word whose best definition is vulgar", async () => {
  await insertWord(server.database, "badal", ["O mesmo que badalo."]);
  await updateLastDefinition(server.database, "badal", {
    source: "wikcionario",
    reference_word_id: "badalo",
  });
  await updateLastDefinition(server.database, "badalo", { labels: ["vulgar"], score: 1 });

  expect(await listFeaturableWordIds()).toEqual([]);
});

test.each([
  ["a vulgar definition that is not the best", { labels: ["vulgar"] }],
  ["a hidden vulgar definition", { labels: ["vulgar"], status: "hidden", score: 1 }],
  ["our own pejorative definition", { labels: ["pejorative"], score: 1 }],
  [
    "an offensive word inside a longer word",
    { source: "member", text: "Um palavrãozinho.", score: 1 },
  ],
])("includes a word with %s", async (_description, columns) => {
  await updateLastDefinition(server.database, "badalo", columns);

  expect(await listFeaturableWordIds()).toEqual(["badalo"]);
});

test.each(["/picks", "/latest", "/random/batch"])(
  "%s drops a word when a vote puts its vulgar sense first",
  async (path) => {
    const requestJson = async () => JSON.stringify((await server.request("GET", path)).body);
    await insertWord(server.database, "brisa", ["Vento leve."], { collection: "discovery" });
    await updateLastDefinition(server.database, "badalo", { labels: ["vulgar"] });
    await waitUntil(async () => expect(await requestJson()).toContain("badalo"));

    const body = { definitionId: secondDefinitionId, value: 1 };
    await server.request("PUT", "/votes", { user: await server.createUser(), body });

    await waitUntil(async () => expect(await requestJson()).not.toContain("badalo"));
    expect(await requestJson()).toContain("brisa");
  },
);
