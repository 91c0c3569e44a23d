import { FLAG_COUNT_THRESHOLD } from "../../../contract/limits";
import {
  addFlags,
  createPendingDefinition,
  createPublishedDefinition,
  moderateDefinition,
} from "../../../test/server/community-actions";
import { importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { waitUntil } from "../../../test/server/wait-until";
import {
  createRecords,
  listHighlightedTexts,
  listResultIds,
  requestReverse,
} from "./reverse-fixture";

const OWN_ENTRIES = `
manga:
  senses:
    fruta:
      class: s.f.
      text: Fruta de polpa amarela.
      example: A manga está madura.
    roupa:
      class: s.f.
      text: Parte da camisa que cobre o braço.
      example: Arregaçou a manga.
`;
const SUBMISSION = { wordId: "sacolé", text: "Gelado de mangas vendido em saquinho." };

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  await importFixture(server, { verbete: { everyday: OWN_ENTRIES } });
});
afterEach(() => server.close());

describe("a member's definition", () => {
  test("does not count while it is pending", async () => {
    await createPendingDefinition(server, SUBMISSION);

    expect(await listResultIds(server, "gelado")).toEqual([]);
  });

  test("replaces a cached result when it is published", async () => {
    expect(await listResultIds(server, "gelado")).toEqual([]);

    await createPublishedDefinition(server, SUBMISSION);

    await waitUntil(async () => expect(await listResultIds(server, "gelado")).toEqual(["sacolé"]));
  });

  test("is indexed by lemma", async () => {
    await createPublishedDefinition(server, SUBMISSION);

    const { body } = await requestReverse(server, "gelado de manga");

    expect(listHighlightedTexts(body.words[0])).toEqual(["Gelado", "mangas"]);
  });

  test.each([
    [{ class: "substantivo", initial: "s" }, ["sacolé"]],
    [{ class: "verbo" }, []],
    [{ initial: "a" }, []],
  ])("is filtered by %j", async (filters, expectedIds) => {
    await createPublishedDefinition(server, SUBMISSION);

    expect(await listResultIds(server, "gelado", filters)).toEqual(expectedIds);
  });

  test("does not repeat an imported word that also matches", async () => {
    await createPublishedDefinition(server, { wordId: "manga", text: "Fruta que dá fiapo." });

    expect(await listResultIds(server, "fruta")).toEqual(["manga"]);
  });

  test("can be published with only stopwords", async () => {
    const definition = await createPublishedDefinition(server, { text: "Aquilo que é de alguém." });

    expect(definition.status).toBe("published");
  });

  test("stops counting when it is hidden", async () => {
    const { id } = await createPublishedDefinition(server, SUBMISSION);

    await addFlags(server, id, FLAG_COUNT_THRESHOLD);

    expect(await listResultIds(server, "gelado")).toEqual([]);
  });

  test("still counts when another definition of its word is hidden", async () => {
    await createPublishedDefinition(server, SUBMISSION);
    const { id } = await createPublishedDefinition(server, { wordId: SUBMISSION.wordId });

    await addFlags(server, id, FLAG_COUNT_THRESHOLD);

    expect(await listResultIds(server, "gelado")).toEqual(["sacolé"]);
  });

  test("stops counting when its author deletes it", async () => {
    const { id, author } = await createPublishedDefinition(server, SUBMISSION);

    await server.request("DELETE", `/definitions/${id}`, { user: author });

    expect(await listResultIds(server, "gelado")).toEqual([]);
  });

  test("still counts after another import", async () => {
    await createPublishedDefinition(server, SUBMISSION);

    await importFixture(server, { wikcionario: createRecords("noun", { casa: "moradia" }) });

    expect(await listResultIds(server, "gelado")).toEqual(["sacolé"]);
  });
});

describe("an imported definition", () => {
  async function hideSleeveSense(): Promise<string> {
    const { body } = await server.request("GET", "/words/manga");
    const { id } = body.definitions[1];
    await addFlags(server, id, FLAG_COUNT_THRESHOLD);
    return id;
  }

  test("stops counting when it is hidden", async () => {
    await hideSleeveSense();

    expect(await listResultIds(server, "parte da camisa")).toEqual([]);
  });

  test("leaves the word's other senses searchable when it is hidden", async () => {
    await hideSleeveSense();

    expect(await listResultIds(server, "fruta amarela")).toEqual(["manga"]);
  });

  test("counts again when a moderator republishes it", async () => {
    const id = await hideSleeveSense();

    await moderateDefinition(server, id, "publish");

    expect(await listResultIds(server, "parte da camisa")).toEqual(["manga"]);
  });

  test("stops matching a word that an import removed from its text", async () => {
    await importFixture(server, { verbete: { everyday: OWN_ENTRIES.replace("amarela", "doce") } });

    expect(await listResultIds(server, "amarela")).toEqual([]);
  });
});
