import SwaggerParser from "@apidevtools/swagger-parser";
import cloneDeep from "lodash/cloneDeep";

import { routes } from "../../contract/routes";
import { createTestServer } from "../server/test-server";

let document: any;
beforeAll(async () => {
  const server = await createTestServer();
  document = (await server.request("GET", "/openapi.json")).body;
  await server.close();
});

test("the document is valid OpenAPI 3.1", async () => {
  const validation = SwaggerParser.validate(cloneDeep(document), { resolve: { external: false } });

  await expect(validation).resolves.toMatchObject({ openapi: "3.1.0" });
});

test("it lists exactly the routes of the contract", () => {
  const operations = Object.entries<object>(document.paths).flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const expectedOperations = Object.values(routes).map(
    ({ method, url }) => `${method} /api${url.replace(/:(\w+)/g, "{$1}")}`,
  );

  expect(operations.sort()).toEqual(expectedOperations.sort());
});

test("it declares bearer authentication", () => {
  expect(document.components.securitySchemes).toEqual({
    bearerAuth: { type: "http", scheme: "bearer" },
  });
});

test.each([
  ["/api/picks", []],
  ["/api/words/{id}", [{}, { bearerAuth: [] }]],
  ["/api/account", [{ bearerAuth: [] }]],
  ["/api/moderation", [{ bearerAuth: ["moderator"] }]],
])("GET %s has the security requirements %j", (path, expectedSecurity) => {
  expect(document.paths[path].get.security).toEqual(expectedSecurity);
});
