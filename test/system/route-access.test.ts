import { routes, type RouteName } from "../../contract/routes";
import {
  createPublishedDefinition,
  createSubmission,
  submitDefinition,
} from "../server/community-actions";
import { generateEmail, requestCode } from "../server/sign-in-actions";
import { createTestServer, type TestServer } from "../server/test-server";

const ROLES = ["reader", "member", "otherMember", "moderator"] as const;
type Role = (typeof ROLES)[number];

const EVERYONE = { reader: 200, member: 200, otherMember: 200, moderator: 200 };
const SIGNED_IN = { reader: 401, member: 200, otherMember: 200, moderator: 200 };
const AUTHOR_ONLY = { reader: 401, member: 200, otherMember: 403, moderator: 403 };
const EXCEPT_AUTHOR = { reader: 401, member: 409, otherMember: 200, moderator: 200 };
const MODERATOR_ONLY = { reader: 401, member: 403, otherMember: 403, moderator: 200 };

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type RequestParts = {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
};
type AccessRow = [
  expectedStatuses: Record<Role, number>,
  createRequest?: (fixture: Fixture) => RequestParts,
];

const WORD_ID = "cantar";

const ACCESS_TABLE: Record<RouteName, AccessRow> = {
  getHealth: [EVERYONE],

  suggestWords: [EVERYONE, () => ({ query: { q: "cant" } })],
  searchByMeaning: [EVERYONE, () => ({ query: { q: "música com a voz" } })],
  getWord: [EVERYONE, () => ({ params: { id: WORD_ID } })],
  getRhymes: [EVERYONE, () => ({ params: { id: WORD_ID } })],
  getInflections: [EVERYONE, () => ({ params: { id: WORD_ID } })],

  getPicks: [EVERYONE],
  getRandomWord: [EVERYONE],
  getRandomBatch: [EVERYONE],
  getLatestWords: [EVERYONE],
  recordView: [EVERYONE, () => ({ body: { wordId: WORD_ID } })],

  requestLink: [EVERYONE, ({ email }) => ({ body: { email } })],
  verifyCode: [EVERYONE, ({ email, code }) => ({ body: { email, code } })],
  signOut: [SIGNED_IN],
  getAccount: [SIGNED_IN],
  updateAccount: [SIGNED_IN, () => ({ body: { locale: "en" } })],
  deleteAccount: [SIGNED_IN],

  getContributions: [SIGNED_IN],
  createDefinition: [
    { reader: 401, member: 201, otherMember: 201, moderator: 201 },
    () => ({ body: createSubmission() }),
  ],
  updateDefinition: [
    AUTHOR_ONLY,
    ({ pendingId }) => ({ params: { id: pendingId }, body: createSubmission() }),
  ],
  deleteDefinition: [AUTHOR_ONLY, ({ publishedId }) => ({ params: { id: publishedId } })],
  putVote: [
    EXCEPT_AUTHOR,
    ({ publishedId }) => ({ body: { definitionId: publishedId, value: 1 } }),
  ],
  deleteVote: [EXCEPT_AUTHOR, ({ publishedId }) => ({ query: { definitionId: publishedId } })],
  createFlag: [
    EXCEPT_AUTHOR,
    ({ publishedId }) => ({ body: { definitionId: publishedId, reason: "spam" } }),
  ],

  getFavourites: [SIGNED_IN],
  putFavourite: [SIGNED_IN, () => ({ body: { wordId: WORD_ID } })],
  deleteFavourite: [SIGNED_IN, () => ({ query: { wordId: WORD_ID } })],
  applyFavouriteChanges: [
    SIGNED_IN,
    () => ({ body: { changes: [{ wordId: WORD_ID, isFavourite: true }] } }),
  ],

  getModerationQueue: [MODERATOR_ONLY],
  moderateDefinition: [
    MODERATOR_ONLY,
    ({ pendingId }) => ({ params: { id: pendingId, action: "publish" } }),
  ],
};

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  await createPublishedDefinition(server, {
    wordId: WORD_ID,
    class: "verbo",
    text: "Fazer música com a voz.",
  });
});
afterAll(() => server.close());

/** Creates new users and data for one request. `member` is the author of both definitions. */
async function createFixture() {
  const { id: publishedId, author: member } = await createPublishedDefinition(server);
  const pendingId: string = (await submitDefinition(server, member)).body.id;
  const users = {
    reader: undefined,
    member,
    otherMember: await server.createUser(),
    moderator: await server.createUser("moderator"),
  };
  const email = generateEmail();
  return { users, publishedId, pendingId, email, code: await requestCode(server, email) };
}

async function getStatusForRole(routeName: RouteName, role: Role): Promise<number> {
  const { method, url } = routes[routeName];
  const [, createRequest] = ACCESS_TABLE[routeName];
  const fixture = await createFixture();
  const { params = {}, query, body } = createRequest?.(fixture) ?? {};
  const path = url.replace(/:(\w+)/g, (_match, name) => params[name]);
  const response = await server.request(
    method,
    `${path}?${new URLSearchParams(query).toString()}`,
    {
      user: fixture.users[role],
      body,
    },
  );
  return response.status;
}

test("the table has a row for every route of the contract", () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(routes).sort());
});

describe.each(Object.keys(ACCESS_TABLE) as RouteName[])("%s", (routeName) => {
  const [expectedStatuses] = ACCESS_TABLE[routeName];

  test.each(ROLES)("as %s", async (role) => {
    expect(await getStatusForRole(routeName, role)).toBe(expectedStatuses[role]);
  });
});
