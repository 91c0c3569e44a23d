import { createRecord, importFixture } from "../../../../test/server/import-fixture";
import {
  createFrequencyLines,
  createOwnEntry,
  getEntry,
  getRelationKinds,
} from "../../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../../test/server/test-server";

const OWN_ENTRIES = [
  createOwnEntry("quente", "Que tem temperatura alta.", {
    sense: { class: "adj.", synonyms: ["cálido"], antonyms: ["frio"] },
    senses: {
      news: {
        class: "adj.",
        text: "Em que se pode acreditar.",
        example: "Uma dica quente.",
        synonyms: ["confiável"],
      },
    },
  }),
  createOwnEntry("bobo", "Quem acredita em tudo.", { sense: { synonyms: ["pato", "jumento"] } }),
  createOwnEntry("pato", "Ave de bico chato.", {
    senses: {
      fool: {
        class: "s.m.",
        text: "Bobo fácil de enganar.",
        example: "Que pato!",
        labels: ["pejorative"],
      },
    },
  }),
  createOwnEntry("jumento", "Animal de carga.", {
    senses: {
      fool: {
        class: "s.m.",
        text: "Bobo e grosseiro.",
        example: "Seu jumento!",
        labels: ["offensive"],
      },
    },
  }),
];

const RECORDS = [
  createRecord("cálido", "adj", [{ glosses: ["que irradia calor"], tags: ["poetic"] }]),
  createRecord("frio", "adj", ["de temperatura baixa"]),
  createRecord("confiável", "adj", ["digno de crédito"]),
  createRecord("calmo", "adj", ["que está em sossego"]),
  createRecord("casa", "noun", ["moradia, lar", "firma"], { synonyms: [{ word: "casinha" }] }),
  createRecord("casinha", "noun", ["casa"]),
  createRecord("moradia", "noun", ["lugar onde se mora"]),
  createRecord("firma", "noun", ["sociedade de comércio"]),
  createRecord("bonito", "adj", ["que agrada aos olhos", "que merece elogio"]),
  createRecord("belo", "adj", ["de formas perfeitas"]),
  createRecord("gato", "noun", ["felino doméstico", "ligação clandestina de luz"]),
  createRecord("gato", "adj", [{ glosses: ["bonito"], raw_tags: ["gíria"] }], {
    synonyms: [{ word: "bonito" }],
  }),
  createRecord("fiel", "adj", ["que cumpre o que promete"]),
  createRecord("infiel", "adj", ["que não é fiel"]),
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    verbete: { everyday: OWN_ENTRIES.join("") },
    wikcionario: RECORDS,
    frequency: createFrequencyLines(
      "quente calmo casa casinha moradia firma bonito belo gato fiel infiel",
    ),
    ptlkb: ["quente SINONIMO_ADJ_DE calmo\t5", "belo SINONIMO_ADJ_DE bonito\t5"],
  });
});
afterAll(() => server.close());

async function findSynonym(lemma: string, synonymId: string) {
  const { synonyms, definitions } = await getEntry(server, lemma);
  const synonym = synonyms.find(({ id }) => id === synonymId);
  return (
    synonym && {
      ...synonym,
      senseText: definitions.find(({ id }) => id === synonym.definitionId)?.text,
    }
  );
}

test.each([
  ["quente", "cálido", "Que tem temperatura alta."],
  ["quente", "confiável", "Em que se pode acreditar."],
  ["casa", "moradia", "Moradia, lar."],
  ["casa", "firma", "Firma."],
])("ties the synonym of %s, %s, to its sense", async (lemma, synonymId, senseText) => {
  expect(await findSynonym(lemma, synonymId)).toMatchObject({ senseText });
});

test("gives only the class of a synonym whose sense is unknown", async () => {
  expect(await findSynonym("bonito", "belo")).toMatchObject({
    class: "adjetivo",
    definitionId: null,
  });
});

test("marks the register of a synonym", async () => {
  expect(await findSynonym("quente", "cálido")).toMatchObject({ labels: ["literary"] });
});

test("takes the gloss, class and register from the sense in which a word is a synonym", async () => {
  expect(await findSynonym("bonito", "gato")).toMatchObject({
    gloss: "Bonito.",
    class: "adjetivo",
    labels: ["slang"],
  });
});

test("glosses a synonym with a pejorative sense of an own entry", async () => {
  expect(await findSynonym("bobo", "pato")).toMatchObject({
    gloss: "Bobo fácil de enganar.",
    labels: ["pejorative"],
  });
});

test("does not gloss a synonym with an offensive sense", async () => {
  expect(await findSynonym("bobo", "jumento")).toMatchObject({ gloss: "Animal de carga." });
});

test("adds no synonym to an own entry that only ptlkb supports", async () => {
  expect(await findSynonym("quente", "calmo")).toBeUndefined();
});

test("does not classify a diminutive as a synonym", async () => {
  expect(await getRelationKinds(server, "casa")).not.toHaveProperty("casinha");
});

test.each([
  ["fiel", "infiel"],
  ["infiel", "fiel"],
])("finds that a negating definition opposes %s to %s", async (lemma, antonym) => {
  expect(await getRelationKinds(server, lemma)).toEqual({ [antonym]: "antonym" });
});
