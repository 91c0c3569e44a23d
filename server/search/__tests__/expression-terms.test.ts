import { createPublishedDefinition } from "../../../test/server/community-actions";
import { createRecord, importFixture } from "../../../test/server/import-fixture";
import { createTestServer, type TestServer } from "../../../test/server/test-server";

const NOUN_RECORD = createRecord("festa", "noun", ["reunião para comemorar"]);
const EXPRESSION_RECORD = createRecord("pagar mico", "phrase", ["passar vergonha"]);

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test("an expression that left the sources stays indexed if a member defines it", async () => {
  await importFixture(server, { wikcionario: [NOUN_RECORD, EXPRESSION_RECORD] });
  await createPublishedDefinition(server, { wordId: "pagar mico" });

  await importFixture(server, { wikcionario: [NOUN_RECORD] });

  const { body } = await server.request("GET", "/words/suggest?q=mico");
  expect(body.words).toMatchObject([{ id: "pagar mico", match: "expression" }]);
});
