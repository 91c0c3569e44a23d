import { findLemmas } from "../find-lemmas";
import { createSearchServer, type SearchServer } from "./search-fixture";

let server: SearchServer;
beforeAll(async () => {
  server = await createSearchServer();
});
afterAll(() => server.close());

async function listLemmaIds(text: string): Promise<string[]> {
  return (await findLemmas(server.database, text)).map(({ id }) => id);
}

describe("an inflected form", () => {
  test.each([
    ["fomos", "ir", "conjugation"],
    ["fomos", "ser", "conjugation"],
    ["viu", "ver", "conjugation"],
    ["anões", "anão", "plural"],
    ["eles", "ele", "plural"],
    ["lindíssima", "lindo", "superlative"],
    ["cafezinho", "café", "diminutive"],
    ["coquinho", "coco", "diminutive"],
    ["mesinha", "mesa", "diminutive"],
    ["carrão", "carro", "augmentative"],
    ["rapidamente", "rápido", "adverb"],
    ["fazê-lo", "fazer", "clitic"],
    ["dir-se-ia", "dizer", "clitic"],
    ["me arrependo", "arrepender-se", "clitic"],
  ])("%s leads to %s as its %s", async (form, id, reason) => {
    const suggestions = await server.listSuggestions(form);

    expect(suggestions.find((suggestion) => suggestion.id === id)).toMatchObject({
      match: "form",
      formNote: { form, analyses: expect.arrayContaining([expect.objectContaining({ reason })]) },
    });
  });

  test("fomos is noted as the first person plural of the preterite", async () => {
    const [suggestion] = await server.listSuggestions("fomos");

    expect(suggestion.formNote.analyses).toEqual([
      { reason: "conjugation", verbCell: { mood: "indicative", tense: "preterite", person: "1p" } },
    ]);
  });

  test("dir-se-ia keeps the tense of the form without its pronoun", async () => {
    const [suggestion] = await server.listSuggestions("dir-se-ia");

    expect(suggestion.formNote.analyses[0].verbCell.tense).toBe("conditional");
  });

  test.each([
    ["atriz", "ator"],
    ["impresso", "imprimir"],
    ["casinha", "casa"],
    ["casa", "casar"],
    ["boa", "bom"],
  ])("the headword %s comes first and is also a form of %s", async (text, lemma) => {
    const suggestions = await server.listSuggestions(text);

    expect(suggestions.slice(0, 2)).toMatchObject([
      { id: text, match: "exact", formNote: null },
      { id: lemma, match: "form", formNote: { form: text } },
    ]);
  });
});

describe("accents", () => {
  test("vovo offers both words that differ from it only by an accent", async () => {
    expect((await server.listSuggestedIds("vovo")).toSorted()).toEqual(["vovó", "vovô"]);
  });

  test.each(["vovô", "vovó"])("%s puts itself first", async (text) => {
    expect((await server.listSuggestedIds(text))[0]).toBe(text);
  });

  test("a typed accent puts a name before the word without it", async () => {
    expect(await listLemmaIds("pará")).toEqual(["Pará", "para"]);
  });

  test("a common word without its accent precedes a rare form spelled as typed", async () => {
    expect(await listLemmaIds("musica")).toEqual(["música", "musicar"]);
  });
});

describe("another spelling", () => {
  test.each([
    ["acao", "ação"],
    ["Palmeira", "palmeira"],
    ["idéia", "ideia"],
    ["agüentar", "aguentar"],
    ["acção", "ação"],
    ["pharmacia", "farmácia"],
    [" Casa ", "casa"],
    ["“casa”,", "casa"],
    ["etc.", "etc."],
    ["guarda chuva", "guarda-chuva"],
    ["guardachuva", "guarda-chuva"],
    ["A", "a"],
  ])("%j resolves to %s", async (text, id) => {
    const [suggestion] = await server.listSuggestions(text);

    expect(suggestion).toMatchObject({ id, match: expect.stringMatching(/exact|form/) });
  });
});

describe("findLemmas", () => {
  test.each([
    ["carinho", "the diminutive of caro"],
    ["pacto", "a European spelling of pato"],
    ["mês", "the plural of me"],
  ])("does not analyze the headword %s as %s", async (text) => {
    expect(await listLemmaIds(text)).toEqual([text]);
  });

  test.each([
    ["casam", "casamento", "a completion"],
    ["excessão", "excesso", "the base of a misspelling"],
    ["cidadões", "cidade", "the base of a wrong plural"],
    ["tourear", "tourear", "an external word"],
    ["botaço", "bota", "a guessed base of an external word"],
    ["págara", "pagar", "whose form differs from an external word by an accent"],
  ])("for %s omits %s, %s", async (text, id) => {
    expect(await listLemmaIds(text)).not.toContain(id);
  });
});

test("a form as typed precedes a less frequent headword with other accents", async () => {
  const [first, second] = await server.listSuggestions("pais");

  expect([first?.id, second?.id]).toEqual(["pai", "país"]);
});
