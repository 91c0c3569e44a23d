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
