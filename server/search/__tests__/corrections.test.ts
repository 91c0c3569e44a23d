import { createSearchServer, type SearchServer } from "./search-fixture";

let server: SearchServer;
beforeAll(async () => {
  server = await createSearchServer();
});
afterAll(() => server.close());

describe("a misspelling", () => {
  test.each([
    ["excessão", "exceção", "by ear"],
    ["enchergar", "enxergar", "by ear"],
    ["ancioso", "ansioso", "by ear"],
    ["assucar", "açúcar", "by ear, without accents"],
    ["derrepente", "de repente", "joined words"],
    ["largato", "lagarto", "a moved r"],
    ["cidadões", "cidadão", "a wrong plural"],
    ["esseções", "exceção", "by ear, in the plural"],
    ["encherg", "enxergar", "by ear, partly typed"],
    ["castelp", "castelo", "a neighboring key"],
    ["vomputador", "computador", "a wrong first letter"],
    ["csaamento", "casamento", "swapped letters"],
    ["trabaho", "trabalho", "an omitted letter"],
    ["compitadpr", "computador", "two wrong keys"],
  ])("%s is corrected to %s (%s)", async (text, id) => {
    const [suggestion] = await server.listSuggestions(text);

    expect(suggestion).toMatchObject({ id, match: "correction" });
  });

  test("of a form leads to the lemma and names the right form", async () => {
    const [suggestion] = await server.listSuggestions("quizer");

    expect(suggestion).toMatchObject({ id: "querer", formNote: { form: "quiser" } });
  });

  test("that is a rare headword is listed before its correction", async () => {
    expect(await server.listSuggestions("cessão")).toMatchObject([
      { id: "cessão", match: "exact" },
      { id: "sessão", match: "correction" },
    ]);
  });

  test("that is a rare form still gets its correction", async () => {
    expect(await server.listSuggestions("viajem")).toMatchObject([
      { id: "viajar", match: "form" },
      { id: "viagem", match: "correction" },
    ]);
  });

  test("that is an external word is listed after its correction", async () => {
    expect(await server.listSuggestedIds("chícara")).toEqual(["xícara", "chícara"]);
  });
});

describe("corrections", () => {
  test("rank the same sound above a commoner word", async () => {
    expect((await server.listSuggestedIds("casau")).slice(0, 2)).toEqual(["casal", "casa"]);
  });

  test("rank equally near words by frequency", async () => {
    expect((await server.listSuggestedIds("casv")).slice(0, 2)).toEqual(["casa", "caso"]);
  });

  test("are not offered for a common word", async () => {
    expect(await server.listSuggestedIds("caro")).toEqual(["caro"]);
  });

  test("are not offered for a text far from every word", async () => {
    expect(await server.listSuggestedIds("cwqzjk")).toEqual([]);
  });
});
