import {
  addFlags,
  castVote,
  createPendingDefinition,
  createPublishedDefinition,
  readDefinitionRow,
} from "../server/community-actions";
import { createRecord, importFixture } from "../server/import-fixture";
import { createTestServer, type TestServer, type TestUser } from "../server/test-server";

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.close());

const PROPOSAL = { wordId: "Tankar ", class: "verbo", text: "Suportar uma situação difícil." };
const LIST_PATHS = ["/words/suggest?q=tank", "/reverse?q=suportar", "/latest"];

function getEntry(user?: TestUser) {
  return server.request("GET", "/words/tankar", { user });
}

async function findListsWithWord(): Promise<string[]> {
  const responses = await Promise.all(LIST_PATHS.map((path) => server.request("GET", path)));
  return LIST_PATHS.filter((_path, index) =>
    responses[index].body.words.some(({ id }) => id === "tankar"),
  );
}

describe("a proposed word", () => {
  test("is in no list", async () => {
    await createPendingDefinition(server, PROPOSAL);

    expect(await findListsWithWord()).toEqual([]);
  });

  test("has no entry, and only its author sees the proposal", async () => {
    const { id, author } = await createPendingDefinition(server, PROPOSAL);
    const otherUser = await server.createUser();

    expect(await getEntry(author)).toMatchObject({
      status: 404,
      body: { pendingDefinitions: [{ id }] },
    });
    expect(await getEntry(otherUser)).toMatchObject({
      status: 404,
      body: { pendingDefinitions: [] },
    });
  });
});

describe("a published word", () => {
  beforeEach(() => createPublishedDefinition(server, PROPOSAL));

  test("is in every list", async () => {
    expect(await findListsWithWord()).toEqual(LIST_PATHS);
  });

  test("has syllables", async () => {
    expect((await getEntry()).body.syllables).toEqual([
      { text: "tan", isStressed: false },
      { text: "kar", isStressed: true },
    ]);
  });

  test("has a conjugation", async () => {
    const { body } = await server.request("GET", "/words/tankar/inflections");

    expect(body.inflections).toContainEqual(expect.objectContaining({ form: "tankamos" }));
  });

  test("does not show its author's address", async () => {
    const { body } = await getEntry();

    expect(body.definitions).toMatchObject([{ authorName: "Test member" }]);
    expect(JSON.stringify(body)).not.toContain("@");
  });
});

test("the fifth flag removes a definition from the entry and from every list", async () => {
  const { id } = await createPublishedDefinition(server, PROPOSAL);

  await addFlags(server, id, 5);

  expect((await getEntry()).status).toBe(404);
  expect(await findListsWithWord()).toEqual([]);
});

describe("a re-import", () => {
  const ORIGINAL_SENSE = "Fruto da mangueira.";

  /** Returns the definition id of `ORIGINAL_SENSE`. */
  async function importSenses(senses: string[]): Promise<string> {
    await importFixture(server, { wikcionario: [createRecord("manga", "noun", senses)] });
    const { rows } = await server.pool.query("select id from definitions where text = $1", [
      ORIGINAL_SENSE,
    ]);
    return rows[0].id;
  }

  test("keeps the score", async () => {
    const id = await importSenses([ORIGINAL_SENSE]);
    await castVote(server, await server.createUser(), id, 1);

    await importSenses(["Parte da camisa que cobre o braço.", ORIGINAL_SENSE]);

    expect(await readDefinitionRow(server, id)).toMatchObject({ score: 1, is_visible: true });
  });

  test("keeps a definition hidden and in the flagged queue", async () => {
    const id = await importSenses([ORIGINAL_SENSE]);
    await addFlags(server, id, 5);

    await importSenses(["Parte da camisa que cobre o braço.", ORIGINAL_SENSE]);

    expect(await readDefinitionRow(server, id)).toMatchObject({
      status: "hidden",
      flag_count: 5,
      flagged_at: expect.any(Date),
    });
  });
});
