import { importFixture } from "../../../test/server/import-fixture";
import { createOwnEntry, getEntry, getRelationKinds } from "../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { moderateDefinition } from "../../../test/server/community-actions";

const ENTRIES = [
  createOwnEntry("abelha", "Inseto que vive em colmeias.", {
    senses: {
      curious: {
        class: "s.f.",
        text: "Pessoa muito curiosa.",
        example: "Que abelha!",
        synonyms: ["xereta"],
      },
    },
    associated: ["mel", "cera"],
  }),
  createOwnEntry("mel", "Líquido doce e dourado."),
  createOwnEntry("cera", "Massa mole dos favos."),
  createOwnEntry("xereta", "Quem se mete em tudo."),
  createOwnEntry("dinheiro", "Meio de pagamento.", {
    sense: { synonyms: ["prata", "cobre", "capital"] },
  }),
  createOwnEntry("prata", "Metal branco.", {
    senses: {
      money: { class: "s.f.", text: "Dinheiro vivo.", example: "Cadê a prata?", labels: ["slang"] },
    },
  }),
  createOwnEntry("cobre", "Metal avermelhado.", {
    senses: { money: { class: "s.m.", text: "Dinheiro miúdo.", example: "Gastou o cobre." } },
  }),
  createOwnEntry("capital", "Sede do governo.", {
    senses: {
      money: {
        class: "s.m.",
        text: `Dinheiro${" que rende".repeat(16)}.`,
        example: "Falta capital.",
      },
    },
  }),
];

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, { verbete: { everyday: ENTRIES.join("") } });
});
afterAll(() => server.close());

async function hideDefinition(wordId: string, index: number) {
  const { definitions } = await getEntry(server, wordId);
  await moderateDefinition(server, definitions[index]!.id, "hide");
}

async function findSynonym(wordId: string, synonymId: string) {
  const { synonyms } = await getEntry(server, wordId);
  return synonyms.find(({ id }) => id === synonymId);
}

test("describes each related word", async () => {
  const { related } = await getEntry(server, "abelha");
  expect(related[0]).toEqual({
    id: "mel",
    lemma: "mel",
    gloss: "Líquido doce e dourado.",
    class: "substantivo",
    gender: "masculine",
    isSlang: false,
    kind: "associated",
  });
});

test("omits a word whose last definition was hidden", async () => {
  await hideDefinition("cera", 0);
  expect(await getRelationKinds(server, "abelha")).not.toHaveProperty("cera");
});

test("omits the synonyms of a hidden sense", async () => {
  await hideDefinition("abelha", 1);
  expect(await getRelationKinds(server, "abelha")).not.toHaveProperty("xereta");
});

test("describes a synonym by the sense that the link rests on", async () => {
  expect(await findSynonym("dinheiro", "prata")).toMatchObject({
    gloss: "Dinheiro vivo.",
    gender: "feminine",
    isSlang: true,
  });
});

test("truncates a long sense of a synonym at a word boundary", async () => {
  expect((await findSynonym("dinheiro", "capital"))?.gloss).toMatch(/^Dinheiro .* rende…$/);
});

test("omits a synonym whose own linked sense was hidden", async () => {
  await hideDefinition("cobre", 1);
  expect(await findSynonym("dinheiro", "cobre")).toBeUndefined();
});
