import { importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { createRecords, listResultIds, requestReverse } from "./reverse-fixture";

const OWN_ENTRIES = `
cozinha:
  senses:
    comodo:
      class: s.f.
      text: Cômodo onde se preparam as refeições.
      example: A cozinha é pequena.
  associated: [peneira]
`;

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    verbete: { everyday: OWN_ENTRIES },
    wikcionario: [
      ...createRecords("noun", {
        ginete: "montaria de sela",
        cavalo: "montaria de sela",
        bodega: [{ glosses: ["loja de remédios"], tags: ["obsolete"] }],
        farmácia: "loja de remédios",
        automóvel: "carro",
        carro: "veículo de passeio",
        canil: "abrigo de cães",
        garagem: "abrigo de automóvel",
        cancela: "aparelho de bloqueio",
        regador: "aparelho de irrigação",
        irrigação: "ato de irrigar",
        joeira: "utensílio com furos",
        peneira: "utensílio com furos",
        brilho: "luz intensa",
        guilhotina: "máquina que corta lenha",
        lenhador: "pessoa que corta lenha",
        aquário: "tanque de peixe",
        carpa: "peixe de tanque",
      }),
      ...createRecords("adj", {
        brilhante: "que emite luz intensa",
        almiscarado: "com cheiro e sem gosto",
        inodoro: "com gosto e sem cheiro",
        sovina: "que evita gastar dinheiro",
        avarento: ["ávido", "sovina"],
      }),
      ...createRecords("verb", {
        brilhar: "emitir luz intensa",
        emitir: "lançar",
        irrigar: "molhar",
      }),
    ],
    frequency: ["de 1000000", "cavalo 10"],
  });
});
afterAll(() => server.close());

test.each([
  ["the more frequent word", "montaria de sela", "cavalo"],
  ["a current sense to an obsolete one", "loja de remédios", "farmácia"],
  ["a definition with a synonym of a term", "abrigo de carro", "garagem"],
  ["a definition with a relative of a term", "aparelho de irrigar", "regador"],
  ["a word that our entry of a term lists", "utensílio de cozinha com furos", "peneira"],
  ["a noun for a noun phrase", "luz intensa", "brilho"],
  ["a verb for an infinitive", "emitir luz intensa", "brilhar"],
  ["an adjective for a relative clause", "que emite luz intensa", "brilhante"],
  ["a person for a description that starts with quem", "quem corta lenha", "lenhador"],
  ["a definition that opens with the same noun", "peixe de tanque", "carpa"],
  ["a definition that negates the same term", "que não tem cheiro", "inodoro"],
])("prefers %s", async (_rule, description, expectedId) => {
  const [firstId] = await listResultIds(server, description);

  expect(firstId).toBe(expectedId);
});

test("passes a match on to a synonym, and shows the definition that names the matching word", async () => {
  const { body } = await requestReverse(server, "que evita gastar dinheiro");

  expect(body.words).toMatchObject([{ id: "sovina" }, { id: "avarento", definition: "Sovina." }]);
});
