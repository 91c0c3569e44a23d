import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

const CANTAR = createRecord("cantar", "verb", ["fazer música com a voz"]);
const RADAR = createRecord("radar", "noun", ["aparelho que localiza objetos"]);

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    wikcionario: [CANTAR, RADAR, createRecord("flopar", "verb", ["fracassar"])],
  });
  for (const lemma of ["tankar", "radar", "flopar"]) {
    await publishVerb(lemma);
  }
});
afterAll(() => server.close());

async function publishVerb(wordId: string): Promise<void> {
  const body = { wordId, text: "Definição escrita por um membro.", class: "verbo" };
  const submission = await server.request("POST", "/definitions", {
    user: await server.createUser(),
    body,
  });
  await server.request("POST", `/moderation/${submission.body.id}/publish`, {
    user: await server.createUser("moderator"),
  });
}

async function readBody(path: string) {
  return (await server.request("GET", path)).body;
}

describe.each([
  ["after publication", async () => {}],
  [
    "after a re-import that drops flopar",
    () => importFixture(server, { wikcionario: [CANTAR, RADAR] }),
  ],
])("%s", (_description, prepareDictionary) => {
  beforeAll(prepareDictionary);

  test("a new word has syllables and grammar", async () => {
    expect(await readBody("/words/tankar")).toMatchObject({
      isVerb: true,
      syllables: [
        { text: "tan", isStressed: false },
        { text: "kar", isStressed: true },
      ],
      grammar: [{ class: "verbo", verbType: "regular" }],
    });
  });

  test.each([
    ["tankei", "tankar"],
    ["radamos", "radar"],
    ["flopou", "flopar"],
  ])("the form %s leads to %s", async (form, id) => {
    expect((await readBody(`/words/${form}`)).id).toBe(id);
  });

  test("members' words are listed as rhymes", async () => {
    expect((await readBody("/words/cantar/rhymes")).words).toMatchObject([
      { id: "flopar" },
      { id: "radar" },
      { id: "tankar" },
    ]);
  });
});
