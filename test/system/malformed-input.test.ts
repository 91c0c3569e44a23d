import fc from "fast-check";

import { routes, type RouteName } from "../../contract/routes";
import { createPublishedDefinition, submitDefinition } from "../server/community-actions";
import { createRecord, importFixture } from "../server/import-fixture";
import { createTestServer, type TestServer } from "../server/test-server";
import { malformedText } from "./support/malformed-values";
import {
  createRequestArbitrary,
  PENDING_ID_PLACEHOLDER,
  PUBLISHED_ID_PLACEHOLDER,
} from "./support/request-arbitrary";

const RUN_COUNT = 60;
const ROLES = ["reader", "member", "moderator"] as const;
type Role = (typeof ROLES)[number];

const ROUTE_NAMES = Object.keys(routes) as RouteName[];
const ROUTE_NAMES_WITH_INPUT = ROUTE_NAMES.filter((name) =>
  ["params", "querystring", "body"].some((part) => part in routes[name].schema),
);
// After a success on one of these, the same account or definition would only get refusals.
const FIXTURE_CONSUMING_ROUTE_NAMES = [
  "deleteAccount",
  "createDefinition",
  "deleteDefinition",
  "moderateDefinition",
];

const MALFORMED_BODIES = [
  ["application/json", ""],
  ["application/json", "{"],
  ["application/json", "null"],
  ["application/json", '{"__proto__":{"role":"moderator"}}'],
  ["application/json", "[".repeat(30_000) + "]".repeat(30_000)],
  ["application/json", JSON.stringify("a".repeat(2_000_000))],
  ["application/json", Buffer.from([0x22, 0xff, 0x00, 0x22])],
  ["text/plain", "texto"],
  ["multipart/form-data", "--"],
  [";", "{}"],
] as const;

let server: TestServer;
let publishedId: string;
beforeAll(async () => {
  server = await createTestServer({ trustedProxies: ["127.0.0.1"] });
  await importFixture(server, {
    wikcionario: [
      createRecord("cantar", "verb", ["fazer música com a voz"]),
      createRecord("ação", "noun", ["ato de agir"]),
      createRecord("pagar mico", "phrase", ["passar vergonha"]),
    ],
  });
  publishedId = (await createPublishedDefinition(server)).id;
  // Prints the cause of any 500.
  server.app.log.level = "error";
});
afterAll(() => server.close());

/** The user, when `role` has one, is the author of the pending definition. */
async function createFixture(role: Role) {
  const author = await server.createUser(role === "moderator" ? role : "member");
  const pendingId: string = (await submitDefinition(server, author)).body.id;
  return { user: role === "reader" ? undefined : author, pendingId };
}

/** Returns the statuses that the generated requests got. */
async function expectNoServerError(routeName: RouteName, role: Role): Promise<number[]> {
  const statuses: number[] = [];
  let fixture = await createFixture(role);
  const property = fc.asyncProperty(createRequestArbitrary(routeName), async (template) => {
    const { path, body } = JSON.parse(
      JSON.stringify(template)
        .replace(PUBLISHED_ID_PLACEHOLDER, publishedId)
        .replace(PENDING_ID_PLACEHOLDER, fixture.pendingId),
    );

    const { status } = await server.request(routes[routeName].method, path, {
      user: fixture.user,
      body,
    });

    expect(status).toBeLessThan(500);
    statuses.push(status);
    if (status < 300 && FIXTURE_CONSUMING_ROUTE_NAMES.includes(routeName)) {
      fixture = await createFixture(role);
    }
  });
  await fc.assert(property, { seed: ROLES.indexOf(role), numRuns: RUN_COUNT });
  return statuses;
}

/** Sends a request with a valid path. Returns its status. */
async function sendRawRequest(
  routeName: RouteName,
  role: Role,
  headers: object,
  body?: string | Buffer,
) {
  const { method, url } = routes[routeName];
  const user = role === "reader" ? undefined : await server.createUser(role);
  const response = await server.app.inject({
    method,
    url: `/api${url.replace(":id", publishedId).replace(":action", "publish")}`,
    headers: { ...(user && { authorization: `Bearer ${user.token}` }), ...headers },
    body,
  });
  return response.statusCode;
}

test.each(ROUTE_NAMES_WITH_INPUT)(
  "%s handles malformed fields from every role",
  async (routeName) => {
    const statuses: number[] = [];
    for (const role of ROLES) {
      statuses.push(...(await expectNoServerError(routeName, role)));
    }

    // Some requests must get past validation. No generated sign-in code is correct.
    const [successStatus] = Object.keys(routes[routeName].schema.response);
    expect(statuses).toContain(routeName === "verifyCode" ? 401 : Number(successStatus));
  },
);

test.each(ROUTE_NAMES.filter((name) => routes[name].method !== "GET"))(
  "%s handles malformed bodies from every role",
  async (routeName) => {
    for (const role of ROLES) {
      for (const [contentType, body] of MALFORMED_BODIES) {
        const status = await sendRawRequest(routeName, role, { "content-type": contentType }, body);

        expect(status).toBeLessThan(500);
      }
    }
  },
);

test.each(ROUTE_NAMES)("%s handles malformed headers", async (routeName) => {
  const headerNames = [
    "authorization",
    "accept-language",
    "accept-encoding",
    "origin",
    "x-forwarded-for",
  ];
  const headersArbitrary = fc.dictionary(fc.constantFrom(...headerNames), malformedText);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...ROLES), headersArbitrary, async (role, headers) => {
      expect(await sendRawRequest(routeName, role, headers)).toBeLessThan(500);
    }),
    { seed: ROUTE_NAMES.indexOf(routeName), numRuns: 10 },
  );
});
