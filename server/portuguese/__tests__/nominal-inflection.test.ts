import { findFeminine, listPlurals } from "../nominal-inflection";

describe("listPlurals", () => {
  it.each([
    ["casa", ["casas"]],
    ["ação", ["ações"]],
    ["pão", ["pães"]],
    ["cidadão", ["cidadãos"]],
    ["anão", ["anões", "anãos"]],
    ["órgão", ["órgãos"]],
    ["homem", ["homens"]],
    ["papel", ["papéis"]],
    ["fácil", ["fáceis"]],
    ["funil", ["funis"]],
    ["juiz", ["juízes"]],
    ["mês", ["meses"]],
    ["lápis", ["lápis"]],
    ["hífen", ["hifens"]],
    ["ligâmen", ["ligamens"]],
    ["pãozinho", ["pãezinhos"]],
    ["guarda-chuva", ["guarda-chuvas"]],
    ["couve-flor", ["couves-flores"]],
    ["pé-de-meia", ["pés-de-meia"]],
    ["norte-americano", ["norte-americanos"]],
  ])("pluralizes %s as %j", (lemma, expected) => {
    expect(listPlurals(lemma)).toEqual(expected);
  });

  it.each(["", "Brasil", "-inho", "pagar mico", "crush", "fac-símile"])(
    "returns no plural for %j",
    (lemma) => {
      expect(listPlurals(lemma)).toEqual([]);
    },
  );
});

describe("findFeminine", () => {
  it.each([
    ["lindo", "linda"],
    ["bom", "boa"],
    ["chorão", "chorona"],
    ["alemão", "alemã"],
    ["francês", "francesa"],
    ["ateu", "ateia"],
    ["feliz", null],
    ["melhor", null],
    ["cortês", null],
  ])("for the adjective %s returns %s", (lemma, expected) => {
    expect(findFeminine(lemma, "adjetivo")).toBe(expected);
  });

  it.each([
    ["ator", "atriz"],
    ["rei", "rainha"],
    ["biólogo", "bióloga"],
    ["campeão", "campeã"],
    ["monólogo", null],
    ["computador", null],
    ["porto", null],
  ])("for the noun %s returns %s", (lemma, expected) => {
    expect(findFeminine(lemma, "substantivo")).toBe(expected);
  });
});
