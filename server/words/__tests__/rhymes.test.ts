import { MAX_RHYMES } from "../../../contract/limits";
import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

const OWN_ENTRIES = `
sede:
  senses:
    beber: { class: s.f., vowel: closed, text: Vontade de beber., example: Que sede! }
    matriz: { class: s.f., vowel: open, text: Lugar principal de uma empresa., example: Fui à sede. }
`;
const NOUNS =
  "alegria dia poesia história Bahia putaria janela panela estrela rede crush lâmpada rico fusquete confete";
const CONSONANTS = "b c d f g l m n p t v".split(" ");
const INVENTED_VERBS = CONSONANTS.flatMap((first) =>
  CONSONANTS.map((second) => `${first}i${second}ar`),
);

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    verbete: { everyday: OWN_ENTRIES },
    wikcionario: [
      ...NOUNS.split(" ").map((noun) => createRecord(noun, "noun", ["certa coisa"])),
      ...INVENTED_VERBS.map((verb) => createRecord(verb, "verb", ["praticar certa ação"])),
      createRecord("belo", "adj", ["bonito"]),
      createRecord("-logia", "suffix", ["estudo"]),
      createRecord("pagar mico", "phrase", ["passar vergonha"]),
    ],
    frequency: ["poesia 900", "dia 100"],
    wikipron: ["estrela\te s t ɾ e l ɐ", "estrela\te s t ɾ ɛ l ɐ", "fusquete\tf u s k e t i"],
  });
});
afterAll(() => server.close());

async function readRhymes(text: string, query = "") {
  return (await server.request("GET", `/words/${encodeURIComponent(text)}/rhymes${query}`)).body;
}

async function listRhymeIds(text: string, query = ""): Promise<string[]> {
  return (await readRhymes(text, query)).words.map((word: { id: string }) => word.id);
}

test("lists rhymes by frequency, without the word itself, names, affixes or obscenities", async () => {
  expect(await listRhymeIds("alegria")).toEqual(["poesia", "dia"]);
});

test("names the ending and the syllable counts that have rhymes", async () => {
  expect(await readRhymes("alegria")).toMatchObject({
    ending: "ia",
    syllableCounts: [2, 4],
    readings: [],
  });
});

test("filters by syllable count", async () => {
  expect(await listRhymeIds("alegria", "?syllableCount=2")).toEqual(["dia"]);
});

test("caps the list", async () => {
  expect(await listRhymeIds("ficar")).toHaveLength(MAX_RHYMES);
});

test("uses the suffix rules where WikiPron gives both vowels", async () => {
  expect(await listRhymeIds("janela")).toEqual(["panela"]);
});

test("prefers WikiPron's only vowel to the suffix rules", async () => {
  expect(await listRhymeIds("confete")).toEqual([]);
});

test("offers each reading of a word with its sense", async () => {
  expect((await readRhymes("sede")).readings).toEqual([
    { vowel: "closed", gloss: "Vontade de beber." },
    { vowel: "open", gloss: "Lugar principal de uma empresa." },
  ]);
});

test.each([
  ["", ["rede"]],
  ["?vowel=open", []],
])("selects the reading by the query %j", async (query, expected) => {
  expect(await listRhymeIds("sede", query)).toEqual(expected);
});

test("rhymes an inflected form as itself, not as its lemma", async () => {
  expect(await listRhymeIds("bela")).toEqual(["janela", "panela"]);
});

test("rhymes an expression as its last word", async () => {
  expect(await listRhymeIds("pagar mico")).toEqual(["rico"]);
});

test.each([
  ["lâmpada", "âmpada"],
  ["crush", null],
])("returns no rhyme for %s", async (text, ending) => {
  expect(await readRhymes(text)).toMatchObject({ ending, words: [] });
});
