import type { WordClass } from "../../../contract/grammar";
import { getRhyme, guessVowelQuality, hasAmbiguousVowel, readVowelQuality } from "../rhyme";
import { splitSyllables } from "../syllables";

function getRhymeKey(word: string): string {
  const syllables = splitSyllables(word);
  const rhyme = getRhyme(syllables, guessVowelQuality(syllables, "substantivo"));
  if (!rhyme) {
    throw new Error(`getRhyme returned null for word "${word}"`);
  }
  return rhyme.key;
}

describe("getRhyme", () => {
  it.each([
    ["mesa", "beleza"],
    ["passo", "braço"],
    ["feliz", "país"],
    ["mal", "mau"],
    ["céu", "papel"],
    ["alegria", "dia"],
    ["lixo", "bicho"],
    ["beijo", "desejo"],
    ["aqui", "saci"],
    ["bem", "também"],
    ["laje", "traje"],
    ["monge", "longe"],
    ["herói", "dói"],
    ["óleo", "espólio"],
    ["viu", "barril"],
    ["prece", "messe"],
  ])("rhymes %s with %s", (first, second) => {
    expect(getRhymeKey(first)).toBe(getRhymeKey(second));
  });

  it.each([
    ["alegria", "história"],
    ["coração", "órfão"],
    ["amor", "maior"],
    ["bela", "estrela"],
    ["passo", "caso"],
    ["fixo", "lixo"],
    ["rio", "riu"],
    ["caro", "carro"],
    ["café", "você"],
    ["viagem", "também"],
    ["pague", "laje"],
    ["mãe", "mão"],
  ])("does not rhyme %s with %s", (first, second) => {
    expect(getRhymeKey(first)).not.toBe(getRhymeKey(second));
  });

  it.each([
    ["alegria", "ia"],
    ["história", "ória"],
    ["aquilo", "ilo"],
    ["quase", "ase"],
    ["agudo", "udo"],
    ["gratuito", "uito"],
    ["guarda-chuva", "uva"],
  ])("gives %s the ending %s", (word, expected) => {
    expect(getRhyme(splitSyllables(word), "closed")?.ending).toBe(expected);
  });

  it("gives each reading of a homograph its own key", () => {
    const syllables = splitSyllables("sede");
    expect(getRhyme(syllables, "open")?.key).not.toBe(getRhyme(syllables, "closed")?.key);
  });

  it.each(["você", "tempo", "casa"])("ignores the quality for %s", (word) => {
    const syllables = splitSyllables(word);
    expect(getRhyme(syllables, "open")).toEqual(getRhyme(syllables, "closed"));
  });

  it.each(["crush", "de"])("returns null for %s", (word) => {
    expect(getRhyme(splitSyllables(word), "closed")).toBeNull();
  });
});

describe("hasAmbiguousVowel", () => {
  it.each([
    ["bela", true],
    ["amor", true],
    ["café", false],
    ["tempo", false],
    ["sonho", false],
    ["casa", false],
  ])("for %s is %s", (word, expected) => {
    expect(hasAmbiguousVowel(splitSyllables(word))).toBe(expected);
  });
});

describe("guessVowelQuality", () => {
  it.each<[string, WordClass, string]>([
    ["jogo", "substantivo", "closed"],
    ["jogo", "verbo", "open"],
    ["famoso", "adjetivo", "closed"],
    ["famosa", "adjetivo", "open"],
    ["folheto", "substantivo", "closed"],
    ["seleto", "adjetivo", "open"],
    ["plateia", "substantivo", "open"],
    ["sereia", "substantivo", "closed"],
    ["corredor", "substantivo", "closed"],
    ["comer", "verbo", "closed"],
    ["anzol", "substantivo", "open"],
  ])("for %s as %s is %s", (word, wordClass, expected) => {
    expect(guessVowelQuality(splitSyllables(word), wordClass)).toBe(expected);
  });
});

describe("readVowelQuality", () => {
  it.each([
    ["janela", "ʒ a n ɛ l ɐ", "open"],
    ["amor", "a m o", "closed"],
    ["adepto", "a d ɛ p i t u", "open"],
    ["ideia", "i d ɛ j ɐ", "open"],
    ["coelho", "k w e ʎ u", "closed"],
    ["casa", "k a z ɐ", null],
    ["bela", "b a l ɐ", null],
  ])("for %s with /%s/ is %s", (word, phonemes, expected) => {
    expect(readVowelQuality(splitSyllables(word), phonemes)).toBe(expected);
  });
});
