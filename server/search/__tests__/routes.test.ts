import fc from "fast-check";

import { routes } from "../../../contract/routes";
import {
  createPendingDefinition,
  createPublishedDefinition,
  moderateDefinition,
} from "../../../test/server/community-actions";
import { waitUntil } from "../../../test/server/wait-until";
import { createSearchServer, type SearchServer } from "./search-fixture";

let server: SearchServer;
beforeAll(async () => {
  server = await createSearchServer();
});
afterAll(() => server.close());

describe("GET /words/suggest", () => {
  test("returns only the fields of the contract", async () => {
    const { body } = await server.request("GET", "/words/suggest?q=casa");

    expect(body).toEqual(routes.suggestWords.schema.response[200].parse(body));
  });

  test("gives each word its class and gloss", async () => {
    const [suggestion] = await server.listSuggestions("acao");

    expect(suggestion).toMatchObject({
      lemma: "ação",
      class: "substantivo",
      gloss: "Sentido de ação.",
    });
  });

  test.each(["", "   ", "a".repeat(61), "a\u0000"])("refuses q=%j with 400", async (text) => {
    const { status } = await server.request("GET", `/words/suggest?q=${encodeURIComponent(text)}`);

    expect(status).toBe(400);
  });

  test.each(["%", "_", "-", "'", "\\"])("finds no word for %j", async (text) => {
    expect(await server.listSuggestions(text)).toEqual([]);
  });

  test("lists each word at most once for any printable text", async () => {
    const unit = fc.constantFrom(..."acsoeçãé -'%_\\\"{},.".split(""), "😀");
    const texts = fc
      .string({ unit, minLength: 1, maxLength: 12 })
      .filter((text) => text.trim() !== "");
    const property = fc.asyncProperty(texts, async (text) => {
      const ids = await server.listSuggestedIds(text);
      expect(ids).toEqual([...new Set(ids)]);
    });
    await fc.assert(property, { seed: 1 });
  });

  test("answers another case, spacing or Unicode form from the same cache entry", async () => {
    const cachedSuggestions = await server.listSuggestions("música");
    // A direct update sends no notification, so only an uncached query would see it.
    await server.database
      .updateTable("words")
      .set({ gloss: "Outro." })
      .where("id", "=", "música")
      .execute();

    expect(await server.listSuggestions(" MÚSICA ".normalize("NFD"))).toEqual(cachedSuggestions);
  });
});

describe("a member's word", () => {
  test("is not suggested while it is pending", async () => {
    await createPendingDefinition(server, { wordId: "biscoiteiro" });

    expect(await server.listSuggestedIds("biscoiteiro")).toEqual([]);
  });

  test("replaces a cached answer when it is published", async () => {
    const { id } = await createPendingDefinition(server, { wordId: "shippar" });
    await server.listSuggestions("shipp");

    await moderateDefinition(server, id, "publish");

    await waitUntil(async () =>
      expect(await server.listSuggestedIds("shipp")).toEqual(["shippar"]),
    );
  });

  test("is not found through its forms after it is hidden", async () => {
    const { id } = await createPublishedDefinition(server, { wordId: "flopar", class: "verbo" });

    await moderateDefinition(server, id, "hide");

    expect(await server.listSuggestedIds("flopou")).toEqual([]);
  });

  describe("once published", () => {
    beforeAll(async () => {
      await createPublishedDefinition(server, { wordId: "tankar", class: "verbo" });
      await createPublishedDefinition(server, { wordId: "contar lagartos", class: "expressão" });
    });

    test.each([
      ["tank", "tankar"],
      ["tankou", "tankar"],
      ["tancar", "tankar"],
      ["lagartos", "contar lagartos"],
      ["lagarto", "contar lagartos"],
    ])("%s finds %j", async (text, id) => {
      expect(await server.listSuggestedIds(text)).toContain(id);
    });
  });
});
