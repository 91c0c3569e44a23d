import fc from "fast-check";

import { normalizeText } from "../../../contract/text";
import { listDeinflections } from "../deinflection";

function listBases(text: string): string[] {
  return listDeinflections(text).map(({ base }) => base);
}

describe("listDeinflections", () => {
  it.each([
    ["anões", "anão", "plural"],
    ["papéis", "papel", "plural"],
    ["fáceis", "fácil", "plural"],
    ["couves-flores", "couve-flor", "plural"],
    ["pés-de-meia", "pé-de-meia", "plural"],
    ["atriz", "ator", "feminine"],
    ["lindas", "lindo", "feminine-plural"],
    ["casinha", "casa", "diminutive"],
    ["cafezinho", "café", "diminutive"],
    ["pãezinhos", "pão", "diminutive"],
    ["amiguinho", "amigo", "diminutive"],
    ["carrão", "carro", "augmentative"],
    ["lindíssima", "lindo", "superlative"],
    ["paupérrimo", "pobre", "superlative"],
    ["amabilíssimo", "amável", "superlative"],
    ["felicíssimo", "feliz", "superlative"],
    ["rapidamente", "rápido", "adverb"],
    ["fazê-lo", "fazer", "clitic"],
    ["fazê lo", "fazer", "clitic"],
    ["fi-lo", "fiz", "clitic"],
    ["dir-se-ia", "diria", "clitic"],
    ["fá-lo-ei", "farei", "clitic"],
    ["vamo-nos", "vamos", "clitic"],
    ["deram-lhe", "deram", "clitic"],
    ["me arrependo", "arrependo", "clitic"],
    ["acção", "ação", "european-spelling"],
    ["óptimo", "ótimo", "european-spelling"],
    ["facto", "fato", "european-spelling"],
    ["connosco", "conosco", "european-spelling"],
    ["receção", "recepção", "european-spelling"],
    ["pharmacia", "farmácia", "old-spelling"],
    ["elle", "ele", "old-spelling"],
    ["chimica", "química", "old-spelling"],
  ])("maps %s to %s as %s", (form, lemma, reason) => {
    expect(listDeinflections(normalizeText(form))).toContainEqual({
      base: normalizeText(lemma),
      reason,
    });
  });

  it.each([
    ["casinha", "caso"],
    ["guarda-chuva", "guarda"],
    ["mulher", "homem"],
    ["mente", "ment"],
    ["pao", "pa"],
    ["excessao", "excesso"],
  ])("does not map %s to %s", (form, lemma) => {
    expect(listBases(form)).not.toContain(lemma);
  });

  it("never returns its input", () => {
    const property = fc.property(fc.stringMatching(/^[aeoslmn -]{0,12}$/), (text) => {
      expect(listBases(text)).not.toContain(text);
    });
    fc.assert(property, { seed: 1 });
  });
});
