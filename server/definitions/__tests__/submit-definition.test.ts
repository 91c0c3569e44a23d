import countBy from "lodash/countBy";
import times from "lodash/times";

import { createUsers, readWordRow, submitDefinition } from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";
import { listOwnProposals, listWordDefinitions } from "../select-definitions";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  for (const lemma of ["avó", "Brasil", "Peru", "peru", "pagar mico", "d'água", "e/ou"]) {
    await insertWord(server.database, lemma, ["Definição já existente."]);
  }
});
afterAll(() => server.close());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

function submitConcurrently(submissionCount: number, fields?: object) {
  return Promise.all(times(submissionCount, () => submitDefinition(server, user, fields)));
}

describe("a submission", () => {
  test("is stored as pending, with cleaned text", async () => {
    const fields = {
      wordId: "avó",
      text: " Mãe  do pai\nou da mãe. ",
      example: " ",
      isSlang: true,
    };

    expect(await submitDefinition(server, user, fields)).toMatchObject({
      status: 201,
      body: {
        text: "Mãe do pai ou da mãe.",
        example: null,
        isSlang: true,
        labels: ["slang"],
        status: "pending",
        source: "member",
        authorName: "Test member",
        score: 0,
      },
    });
  });

  test("is listed for its author only", async () => {
    const otherUser = await server.createUser();
    const { body } = await submitDefinition(server, user);

    expect(await listWordDefinitions(server.database, body.wordId, user.id)).toEqual([body]);
    expect(await listWordDefinitions(server.database, body.wordId, otherUser.id)).toEqual([]);
    expect(await listWordDefinitions(server.database, body.wordId, null)).toEqual([]);
  });

  test.each([
    ["text", 9, 400],
    ["text", 10, 201],
    ["text", 1000, 201],
    ["text", 1001, 400],
    ["example", 300, 201],
    ["example", 301, 400],
  ])("whose %s has %i characters gets status %i", async (field, length, expectedStatus) => {
    const response = await submitDefinition(server, user, { [field]: "ã".repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });
});

describe("the word", () => {
  test.each([
    ["AVÓ", "avó"],
    ["avo\u0301", "avó"],
    ["avô", "avô"],
    ["brasil", "Brasil"],
    ["Peru", "Peru"],
    ["PERU", "peru"],
    [" Pagar   mico ", "pagar mico"],
    ["d’água", "d'água"],
    ["e/ou", "e/ou"],
    ["Tankar ", "tankar"],
  ])("%j resolves to %j", async (wordId, expectedWordId) => {
    expect((await submitDefinition(server, user, { wordId })).body.wordId).toBe(expectedWordId);
  });

  test("stays unpublished and undated while it is only proposed", async () => {
    await submitDefinition(server, user, { wordId: "shippar" });

    expect(await readWordRow(server, "shippar")).toMatchObject({
      is_published: false,
      created_at: null,
    });
  });

  test("is found by its proposer in any case", async () => {
    const { body } = await submitDefinition(server, user, { wordId: "flopar" });

    expect(await listOwnProposals(server.database, "Flopar", user.id)).toEqual([body]);
  });

  test("is created once by concurrent proposals", async () => {
    const users = await createUsers(server, 6);

    const responses = await Promise.all(
      users.map((author) => submitDefinition(server, author, { wordId: "Hitar" })),
    );

    expect(countBy(responses, "body.wordId")).toEqual({ hitar: 6 });
  });

  test.each(["<b>oi</b>", "https://verbete.example", "---", "😀", "c\u0430sa", "a".repeat(61)])(
    "%j cannot be proposed",
    async (wordId) => {
      expect((await submitDefinition(server, user, { wordId })).body.code).toBe("invalid_lemma");
    },
  );
});

describe("a duplicate", () => {
  test.each(["Definição já existente.", "DEFINICAO  JA EXISTENTE", "“Definição, já existente!”"])(
    "such as %j is refused",
    async (text) => {
      expect(await submitDefinition(server, user, { wordId: "avó", text })).toEqual({
        status: 409,
        body: { code: "duplicate_definition", message: "Esta definição já existe." },
      });
    },
  );

  test("of another word's definition is accepted", async () => {
    expect((await submitDefinition(server, user, { text: "Definição já existente." })).status).toBe(
      201,
    );
  });

  test("is refused when several members send it at once", async () => {
    const users = await createUsers(server, 10);
    const fields = { wordId: "stalkear", text: "Vigiar alguém pelas redes." };

    const responses = await Promise.all(
      users.map((author) => submitDefinition(server, author, fields)),
    );

    expect(countBy(responses, "status")).toEqual({ 201: 1, 409: 9 });
  });
});

describe("the daily limit", () => {
  test("accepts 20 of 30 concurrent submissions", async () => {
    expect(countBy(await submitConcurrently(30), "status")).toEqual({ 201: 20, 429: 10 });
  });

  test("counts deleted definitions", async () => {
    const [{ body }] = await submitConcurrently(20);
    await server.request("DELETE", `/definitions/${body.id}`, { user });

    expect((await submitDefinition(server, user)).body.code).toBe("daily_limit");
  });

  test("does not count refused duplicates", async () => {
    await submitConcurrently(20, { wordId: "avó", text: "Definição já existente." });

    expect((await submitDefinition(server, user)).status).toBe(201);
  });

  test.each([
    ["2027-01-09T23:59:59-03:00", 429],
    ["2027-01-10T00:00:00-03:00", 201],
  ])("reached at noon in Brasília, at %s gives status %i", async (time, expectedStatus) => {
    server.clock.set("2027-01-09T12:00:00-03:00");
    await submitConcurrently(20);
    server.clock.set(time);

    expect((await submitDefinition(server, user)).status).toBe(expectedStatus);
  });
});
