import fc from "fast-check";

import { removeAccents } from "../../../contract/text";
import { getExactPhoneticKey, getPhoneticKey } from "../phonetics";

describe("getPhoneticKey", () => {
  it.each([
    ["excessão", "exceção"],
    ["excessao", "exceção"],
    ["enchergar", "enxergar"],
    ["ancioso", "ansioso"],
    ["ezame", "exame"],
    ["prossimo", "próximo"],
    ["ficso", "fixo"],
    ["geito", "jeito"],
    ["oje", "hoje"],
    ["sauto", "salto"],
    ["canpo", "campo"],
    ["minino", "menino"],
    ["cadera", "cadeira"],
    ["oro", "ouro"],
    ["familha", "família"],
    ["adevogado", "advogado"],
    ["pineu", "pneu"],
    ["caxa", "caixa"],
  ])("is equal for %s and %s", (typed, word) => {
    expect(getPhoneticKey(typed)).toBe(getPhoneticKey(word));
  });

  it.each([
    ["gato", "jato"],
    ["guerra", "gera"],
    ["cola", "sola"],
    ["achar", "assar"],
    ["bola", "bota"],
  ])("differs for %s and %s", (first, second) => {
    expect(getPhoneticKey(first)).not.toBe(getPhoneticKey(second));
  });

  it("ignores accents and cedillas", () => {
    const property = fc.property(fc.stringMatching(/^[a-zçáãéêíõú]{1,12}$/), (text) => {
      expect(getPhoneticKey(text)).toBe(getPhoneticKey(removeAccents(text)));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("getExactPhoneticKey", () => {
  it("reads ç as ss", () => {
    expect(getExactPhoneticKey("faça")).toBe(getExactPhoneticKey("fassa"));
  });

  it("does not read a plain c as ç", () => {
    expect(getExactPhoneticKey("faca")).not.toBe(getExactPhoneticKey("faça"));
  });
});
