import { insertWord } from "../../../test/server/insert-word";
import { insertNumberedWords } from "../../../test/server/word-fixtures";
import { createSearchServer, type SearchServer } from "./search-fixture";

let server: SearchServer;
beforeAll(async () => {
  server = await createSearchServer();
});
afterAll(() => server.close());

describe("a prefix", () => {
  test("lists its completions by frequency", async () => {
    expect(await server.listSuggestedIds("cast")).toEqual(["castelo", "castigo"]);
  });

  test("lists at most ten words", async () => {
    expect(await server.listSuggestedIds("ca")).toHaveLength(10);
  });

  test("without accents completes to words with them", async () => {
    expect(await server.listSuggestedIds("aca")).toEqual(["acabar", "ação", "a cavalo"]);
  });

  test.each([
    ["açã", "ação"],
    ["a ca", "a cavalo"],
  ])("%j puts %s before commoner words without its accents or spaces", async (text, id) => {
    expect((await server.listSuggestedIds(text))[0]).toBe(id);
  });

  test("that is a whole word puts it before commoner completions", async () => {
    expect((await server.listSuggestedIds("a")).slice(0, 2)).toEqual(["a", "acabar"]);
  });

  test("that is a form of a rare word keeps its common completions", async () => {
    const suggestions = await server.listSuggestions("cas");

    expect(suggestions.map(({ match }) => match)).toEqual(Array(10).fill("prefix"));
  });

  test("of a form leads to the lemma and names the commonest such form", async () => {
    expect(await server.listSuggestions("fizess")).toMatchObject([
      { id: "fazer", match: "prefix", formNote: { form: "fizesse" } },
    ]);
  });

  test("of both a lemma and its forms lists the lemma once, without a note", async () => {
    expect(await server.listSuggestions("enxer")).toMatchObject([
      { id: "enxergar", formNote: null },
    ]);
  });
});

describe("an offensive word", () => {
  test.each(["vi", "via"])("is not a completion of %s", async (text) => {
    expect(await server.listSuggestedIds(text)).not.toContain("viado");
  });

  test("is not a correction", async () => {
    expect(await server.listSuggestedIds("viadp")).not.toContain("viado");
  });

  test.each(["viado", "viados"])("is found when %s is typed", async (text) => {
    expect((await server.listSuggestedIds(text))[0]).toBe("viado");
  });

  test("in an expression hides it from a search for its other words", async () => {
    expect(await server.listSuggestedIds("trabalho")).toEqual(["trabalho"]);
  });

  test("finds the expressions that have it", async () => {
    expect(await server.listSuggestedIds("merda")).toContain("trabalho de merda");
  });
});

describe("an external word", () => {
  test("comes after our own words", async () => {
    expect(await server.listSuggestions("palmei")).toMatchObject([
      { id: "palmeira", isExternal: false },
      { id: "Palmeira", isExternal: false },
      { id: "palmeiral", isExternal: true },
    ]);
  });

  test.each([
    ["tourear", "exact"],
    ["toureavam", "form"],
    ["tourrear", "correction"],
  ])("is found from %s as match %s", async (text, match) => {
    expect(await server.listSuggestions(text)).toMatchObject([
      { id: "tourear", match, isExternal: true },
    ]);
  });
});

test("an accented prefix finds a capitalized name among ten commoner completions", async () => {
  await insertNumberedWords(server.database, "afeto", 10, { frequency: 100 });
  await insertWord(server.database, "África", ["Continente."], { class: "nome próprio" });

  expect(await server.listSuggestedIds("áf")).toContain("África");
});
