import { createTestServer, type TestServer } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test.each([
  ["pt-BR,pt;q=0.9,en;q=0.8", "Este endereço não existe."],
  ["pt;q=0.2,en-US", "This address doesn't exist."],
  ["de", "This address doesn't exist."],
])("localizes an error for Accept-Language %s", async (language, message) => {
  const response = await server.request("GET", "/unknown", {
    headers: { "accept-language": language },
  });

  expect(response).toEqual({ status: 404, body: { code: "not_found", message } });
});

test("answers a malformed URL with invalid_input", async () => {
  const response = await server.request("GET", "/words/%E0%A4%A");

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
});
