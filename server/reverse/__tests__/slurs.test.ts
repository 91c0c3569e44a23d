import { importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { createRecords, listResultIds } from "./reverse-fixture";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  // The words that start with z are invented.
  await importFixture(server, {
    frequency: ["viúva 10"],
    wikcionario: createRecords("noun", {
      gay: "homem homossexual",
      zabro: [{ glosses: ["homem homossexual"], tags: ["offensive"] }],
      zelco: ["mamífero de chifres", "homem homossexual"],
      imigrante: "pessoa vinda de outro país",
      zirpo: [{ glosses: ["pessoa vinda de outro país"], tags: ["pejorative"] }],
      zorva: [{ glosses: ["mulher idosa"], raw_tags: ["gíria"] }],
      cigano: ["membro de um povo nômade", "zumbaio"],
      zumbaio: "quem trapaceia",
      ladrão: "pessoa que furta",
      viúva: "mulher cujo marido morreu",
      bajulador: [{ glosses: ["quem elogia por interesse"], tags: ["pejorative"] }],
    }),
  });
});
afterAll(() => server.close());

test.each([
  ["a labelled slur", "homem homossexual", "zabro"],
  ["an unlabelled slur among a word's later senses", "homem homossexual", "zelco"],
  ["slang for a group that the description names", "mulher idosa", "zorva"],
  ["a pejorative for a group that the best answer names", "pessoa vinda de outro país", "zirpo"],
  ["the name of a group for its stereotype", "zumbaio", "cigano"],
  ["a stereotype for the name of its group", "cigano", "zumbaio"],
  [
    "a word that shares only pessoa with the description of a group",
    "pessoa homossexual vinda de outro país",
    "ladrão",
  ],
])("withholds %s", async (_kind, description, slur) => {
  expect(await listResultIds(server, description)).not.toContain(slur);
});

test.each([
  ["the neutral name of a group", "homem homossexual", "gay"],
  ["a neutral word whose definition names a group", "mulher cujo marido morreu", "viúva"],
  ["the innocent sense of a word that is also a slur", "mamífero de chifres", "zelco"],
  ["a pejorative for a behaviour", "quem elogia por interesse", "bajulador"],
  ["a slur if the description asks for one", "termo ofensivo para homossexual", "zabro"],
])("offers %s", async (_kind, description, expectedId) => {
  expect(await listResultIds(server, description)).toContain(expectedId);
});
