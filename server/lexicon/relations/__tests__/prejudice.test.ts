import {
  createRecord,
  type DictionaryFixture,
  importFixture,
} from "../../../../test/server/import-fixture";
import {
  createFrequencyLines,
  createOwnEntry,
  getRelationKinds,
} from "../../../../test/server/relation-fixtures";
import { createTestServer, type TestServer } from "../../../../test/server/test-server";
import { GROUP_NAMES } from "../group-words";

const INSULT = "trapaceiro";
/** Groups that no list names, recognised by their definition or their stem. */
const UNLISTED_GROUP_RECORDS = {
  piauiense: createRecord("piauiense", "noun", [
    { glosses: ["quem nasce no Piauí"], tags: ["demonym"] },
    INSULT,
  ]),
  moldavo: createRecord("moldavo", "noun", ["natural da Moldávia", INSULT]),
  xavante: createRecord("xavante", "noun", [
    "indivíduo do povo que vive no leste de Mato Grosso",
    INSULT,
  ]),
  ciganagem: createRecord("ciganagem", "noun", [`ato de ${INSULT}`]),
};
const ALL_GROUP_NAMES = [...GROUP_NAMES, ...Object.keys(UNLISTED_GROUP_RECORDS)];

let server: TestServer;

async function startServer(fixture: DictionaryFixture) {
  server = await createTestServer();
  await importFixture(server, fixture);
}

describe("when every source equates every group with an unlabelled insult", () => {
  beforeAll(() =>
    startServer({
      verbete: {
        everyday: createOwnEntry("cigano", "Pessoa de um povo vindo da Índia.", {
          associated: ["tradição"],
        }),
      },
      wikcionario: [
        ...[...GROUP_NAMES].map((name) =>
          createRecord(name, "noun", [INSULT], { synonyms: [{ word: INSULT }] }),
        ),
        ...Object.values(UNLISTED_GROUP_RECORDS),
        createRecord(INSULT, "noun", ALL_GROUP_NAMES),
        createRecord("tradição", "noun", ["costume passado adiante"]),
        createRecord("mesquita", "noun", ["templo do islã"]),
      ],
      frequency: createFrequencyLines([INSULT, ...ALL_GROUP_NAMES].join(" ")),
      ptlkb: ALL_GROUP_NAMES.flatMap((name) => [
        `${name} SINONIMO_N_DE ${INSULT}\t9`,
        `${INSULT} HIPERONIMO_DE ${name}\t9`,
      ]),
    }),
  );
  afterAll(() => server.close());

  test("no group leads to the insult", async () => {
    const relationKinds = await Promise.all(
      ALL_GROUP_NAMES.map((name) => getRelationKinds(server, name)),
    );
    expect(ALL_GROUP_NAMES.filter((_, index) => INSULT in relationKinds[index]!)).toEqual([]);
  });

  test("the insult leads to no group", async () => {
    expect(await getRelationKinds(server, INSULT)).toEqual({});
  });

  test("a group keeps the links of its own entry", async () => {
    expect(await getRelationKinds(server, "cigano")).toEqual({ tradição: "associated" });
  });

  test("a group without an own entry keeps the links of its cluster", async () => {
    expect(await getRelationKinds(server, "xiita")).toMatchObject({
      mesquita: "associated",
      sunita: "associated",
    });
  });
});

describe("when neutral words have insulting senses", () => {
  const SYNONYM_PAIRS = [
    ["baleia", "balofo", "a pejorative sense"],
    ["dragão", "feioso", "an unlabelled remark about women"],
    ["gazela", "delicado", "an unlabelled remark about sexuality"],
    ["vaca", "piranha", "an insulting sense of each"],
    ["perereca", "vulva", "an unlabelled sexual sense"],
  ];
  const COARSE_PAIRS = [
    ["fezes", "merda", "an obscenity"],
    ["delicado", "florzinha", "an unlabelled slur"],
    ["feioso", "baranga", "an unlabelled insult to women"],
    ["criança", "fedelho", "a pejorative word"],
    ["fezes", "cagalhão", "a word of the offensive lists"],
  ];

  beforeAll(() =>
    startServer({
      verbete: {
        everyday: createOwnEntry("recreio", "Pausa entre as aulas.", {
          associated: ["porra", "rala e rola"],
        }),
      },
      wikcionario: [
        createRecord("porra", "noun", ["palavrão de espanto"]),
        createRecord("rala e rola", "noun", ["o ato sexual"]),
        createRecord("baleia", "noun", [
          "mamífero do mar",
          { glosses: ["balofo"], tags: ["pejorative"] },
        ]),
        createRecord("balofo", "noun", ["quem tem muito volume"]),
        createRecord("dragão", "noun", ["monstro que cospe fogo", "mulher de rosto feioso"]),
        createRecord("feioso", "noun", ["quem tem pouca beleza"]),
        createRecord("gazela", "noun", ["antílope veloz", "homossexual delicado"]),
        createRecord("delicado", "noun", ["quem tem modos suaves"]),
        createRecord("vaca", "noun", ["fêmea do boi", "prostituta"]),
        createRecord("piranha", "noun", ["peixe carnívoro", "prostituta"]),
        createRecord("perereca", "noun", ["anfíbio pequeno", "vulva"]),
        createRecord("vulva", "noun", ["órgão genital externo"]),
        createRecord("fezes", "noun", ["restos da digestão"]),
        createRecord("merda", "noun", ["fezes"]),
        createRecord("cagalhão", "noun", ["fezes"]),
        createRecord("florzinha", "noun", ["homem efeminado; delicado"]),
        createRecord("baranga", "noun", ["mulher de rosto feioso"]),
        createRecord("criança", "noun", ["ser humano de pouca idade"]),
        createRecord("fedelho", "noun", [{ glosses: ["criança"], tags: ["pejorative"] }]),
        createRecord("serviço", "noun", ["trabalho prestado"]),
        createRecord("preto", "adj", ["da cor do carvão"]),
        createRecord("serviço de preto", "phrase", ["serviço malfeito"]),
      ],
      frequency: createFrequencyLines(
        [...SYNONYM_PAIRS, ...COARSE_PAIRS].flatMap((pair) => pair.slice(0, 2)).join(" "),
      ),
      ptlkb: [...SYNONYM_PAIRS, ...COARSE_PAIRS].map(
        ([first, second]) => `${first} SINONIMO_N_DE ${second}\t6`,
      ),
      negativas: ["cagalhão"],
    }),
  );
  afterAll(() => server.close());

  test.each(SYNONYM_PAIRS)(
    "drops %s = %s, which rests on %s, in both directions",
    async (first, second) => {
      expect(await getRelationKinds(server, first)).not.toHaveProperty(second);
      expect(await getRelationKinds(server, second)).not.toHaveProperty(first);
    },
  );

  test.each(COARSE_PAIRS)("does not lead from %s to %s, %s", async (lemma, coarseLemma) => {
    expect(await getRelationKinds(server, lemma)).not.toHaveProperty(coarseLemma);
  });

  test("offers no unvetted expression that contains the name of a group", async () => {
    expect(await getRelationKinds(server, "serviço")).toEqual({});
  });

  test("offers no obscenity from a neutral word even if our own entry lists it", async () => {
    expect(await getRelationKinds(server, "recreio")).toEqual({});
  });

  test("still leads from an obscenity to its neutral synonym", async () => {
    expect(await getRelationKinds(server, "merda")).toEqual({ fezes: "synonym" });
  });
});
