import {
  createRecord,
  createSentenceLines,
  importFixture,
} from "../../../test/server/import-fixture";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";

const MASCULINE = { tags: ["masculine"] };

function createHistoricalEntry(lemma: string, grammar: string, definition: string): string {
  return `<entry><form><orth>${lemma}</orth></form><sense><gramGrp>${grammar}</gramGrp><def>${definition}</def></sense></entry>`;
}

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await importFixture(server, {
    wikcionario: [
      ...["ir", "ser", "ver", "dizer", "casar", "imprimir", "aguentar", "arrepender-se"].map(
        (verb) => createRecord(verb, "verb", ["praticar certa ação"]),
      ),
      ...["ação", "ideia", "palmeira", "Palmeira", "guarda-chuva", "vovó", "vovô", "mulher"].map(
        (noun) => createRecord(noun, "noun", ["certa coisa"]),
      ),
      ...["anão", "pão", "cidadão", "homem"].map((noun) =>
        createRecord(noun, "noun", ["certa coisa"], MASCULINE),
      ),
      createRecord("cantar", "verb", ["fazer música com a voz"], {
        tags: ["transitive", "intransitive"],
      }),
      createRecord("fazer", "verb", [
        { glosses: ["criar"], examples: [{ text: "Fiz o bolo sem querer fazê-lo." }] },
      ]),
      createRecord("pagar mico", "phrase", [
        { glosses: ["passar vergonha"], examples: [{ text: "Ele pagou mico." }] },
      ]),
      createRecord("casa", "noun", ["lugar onde se mora"], { etymology_texts: ["Do latim casa."] }),
      createRecord("ator", "noun", ["artista que representa"], MASCULINE),
      createRecord("atriz", "noun", ["feminino de ator"]),
      createRecord("impresso", "noun", ["folheto"]),
      createRecord("encartar", "verb", ["pôr entre as folhas"]),
      createRecord("lindo", "adj", ["muito bonito"]),
      createRecord("crush", "noun", ["paixão"]),
      createRecord("e/ou", "conj", ["um, outro ou ambos"]),
      createRecord("d'água", "contraction", ["de água"]),
      createRecord("mandioca", "noun", ["raiz comestível"]),
      createRecord("aipim", "noun", ["o mesmo que mandioca"]),
    ],
    frequency: ["ser 900", "ir 500", "fomos 20"],
    tatoeba: createSentenceLines(["As casas da rua são todas azuis."]),
    morphobr: ["encarte\tencarte+N+M+SG"],
    dicionarioAberto: [
      createHistoricalEntry("Encarte", "m.", "Folha solta dentro de um jornal."),
      createHistoricalEntry(
        "Phosphorejar",
        "v. i.",
        "Brilhar como a _chamma_.\nFaiscar. Cf. Autor, _Obra_, 12.",
      ),
      createHistoricalEntry("Zorbos", "m. pl.", "Povo selvagem de uma ilha distante."),
    ],
  });
});
afterAll(() => server.close());

function requestWord(text: string, user?: TestUser) {
  return server.request("GET", `/words/${encodeURIComponent(text)}`, { user });
}

async function readEntry(text: string, user?: TestUser) {
  return (await requestWord(text, user)).body;
}

describe("resolution", () => {
  test.each([
    ["e/ou", "e/ou"],
    ["d’água", "d'água"],
    ["pagar mico", "pagar mico"],
    [" Casa ", "casa"],
    ["ação".normalize("NFD"), "ação"],
    ["ACAO", "ação"],
    ["guarda chuva", "guarda-chuva"],
    ["guardachuva", "guarda-chuva"],
    ["Vovô", "vovô"],
    ["PALMEIRA", "palmeira"],
    ["Palmeira", "Palmeira"],
  ])("%j opens %s without a form note", async (text, id) => {
    expect(await readEntry(text)).toMatchObject({ id, requestedForm: null });
  });

  test.each([
    ["viu", "ver", "conjugation"],
    ["anões", "anão", "plural"],
    ["casinha", "casa", "diminutive"],
    ["lindíssima", "lindo", "superlative"],
    ["fazê-lo", "fazer", "clitic"],
    ["dir-se-ia", "dizer", "clitic"],
    ["arrependeu", "arrepender-se", "conjugation"],
    ["acção", "ação", "european-spelling"],
  ])("%s opens %s as its %s", async (text, id, reason) => {
    const entry = await readEntry(text);

    expect([entry.id, entry.requestedForm.analyses[0].reason]).toEqual([id, reason]);
  });

  test.each([
    ["idéia", "ideia"],
    ["agüentar", "aguentar"],
  ])("the old spelling %s opens %s", async (text, id) => {
    expect((await readEntry(text)).id).toBe(id);
  });

  test("an external noun is not hidden by the form of a rare verb", async () => {
    expect((await readEntry("encarte")).external).toMatchObject([{ lemma: "encarte" }]);
  });

  test("a form of two verbs opens the more frequent one and lists the other", async () => {
    const verbCell = { mood: "indicative", tense: "preterite", person: "1p" };

    expect(await readEntry("fomos")).toMatchObject({
      id: "ser",
      requestedForm: { form: "fomos", analyses: [{ verbCell }] },
      formOf: [{ id: "ir" }],
    });
  });

  test.each([
    ["casa", "casar"],
    ["atriz", "ator"],
    ["impresso", "imprimir"],
  ])("the headword %s says that it is also a form of %s", async (id, otherId) => {
    expect(await readEntry(id)).toMatchObject({ id, formOf: [{ id: otherId }] });
  });
});

describe("content", () => {
  test.each([
    ["pão", { gender: "masculine", plurals: ["pães"], feminine: null }],
    ["cidadão", { plurals: ["cidadãos"], feminine: "cidadã" }],
    ["homem", { feminine: "mulher" }],
    ["cantar", { transitivity: ["transitive", "intransitive"], verbType: "regular" }],
  ])("gives the grammar of %s", async (id, expected) => {
    expect((await readEntry(id)).grammar).toMatchObject([expected]);
  });

  test("gives syllables, etymology and credited sentences", async () => {
    expect(await readEntry("casa")).toMatchObject({
      syllables: [
        { text: "ca", isStressed: true },
        { text: "sa", isStressed: false },
      ],
      etymology: "Do latim casa.",
      sentences: [{ id: "2", text: "As casas da rua são todas azuis.", author: "author" }],
    });
  });

  test("gives a loanword no syllables", async () => {
    expect((await readEntry("crush")).syllables).toEqual([]);
  });

  test.each([
    ["casa", ["casas"]],
    ["fazer", ["fiz", "fazê"]],
    ["pagar mico", ["pagou mico"]],
  ])("lists the forms of %s that its examples use", async (id, expected) => {
    expect((await readEntry(id)).exampleForms).toEqual(expected);
  });

  test("gives the meaning of the word that a definition points to", async () => {
    expect(await readEntry("aipim")).toMatchObject({
      gloss: "O mesmo que mandioca. Raiz comestível.",
      definitions: [{ reference: { id: "mandioca", gloss: "Raiz comestível." } }],
    });
  });

  test("shows a pending definition only to its author", async () => {
    const user = await server.createUser();
    const body = { wordId: "lindo", text: "Que agrada muito.", class: "adjetivo" };
    await server.request("POST", "/definitions", { user, body });

    expect((await readEntry("lindo", user)).definitions).toHaveLength(2);
    expect((await readEntry("lindo")).definitions).toHaveLength(1);
  });

  test("shows myVote only to the voter", async () => {
    const user = await server.createUser();
    const [{ id: definitionId }] = (await readEntry("pão")).definitions;
    await server.request("PUT", "/votes", { user, body: { definitionId, value: 1 } });

    expect((await readEntry("pão", user)).definitions).toMatchObject([{ score: 1, myVote: 1 }]);
    expect((await readEntry("pão")).definitions).toMatchObject([{ score: 1, myVote: null }]);
  });
});

describe("a missing word", () => {
  test.each(["fosforejar", "phosphorejar", "fosforejavam"])(
    "%s gets the definitions of 1913 in today's spelling",
    async (text) => {
      expect(await requestWord(text)).toMatchObject({
        status: 404,
        body: {
          code: "word_not_found",
          external: [
            { lemma: "fosforejar", class: "verbo", text: "Brilhar como a chama." },
            { lemma: "fosforejar", class: "verbo", text: "Faiscar." },
          ],
        },
      });
    },
  );

  test("gets no prejudiced definition", async () => {
    expect((await readEntry("zorbos")).external).toEqual([]);
  });

  test("gets near words", async () => {
    expect((await readEntry("mandioka")).suggestions).toMatchObject([{ id: "mandioca" }]);
  });

  test("gets the member's own proposal", async () => {
    const user = await server.createUser();
    const body = { wordId: "biscoitar", text: "Pedir elogios na internet.", class: "verbo" };
    await server.request("POST", "/definitions", { user, body });

    expect((await readEntry("biscoitar", user)).pendingDefinitions).toMatchObject([
      { text: body.text },
    ]);
  });
});

describe("inflections", () => {
  test("conjugates a verb", async () => {
    const { body } = await server.request("GET", "/words/cantar/inflections");

    expect(body.inflections).toContainEqual(
      expect.objectContaining({
        mood: "indicative",
        tense: "present",
        person: "1p",
        form: "cantamos",
      }),
    );
  });

  test("does not conjugate a noun that looks like an infinitive", async () => {
    expect((await server.request("GET", "/words/mulher/inflections")).body).toEqual({
      inflections: [],
    });
  });

  test("returns 404 for an unknown word", async () => {
    expect((await server.request("GET", "/words/xilofonar/inflections")).status).toBe(404);
  });
});
