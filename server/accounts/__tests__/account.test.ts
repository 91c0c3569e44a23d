import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

function updateAccount(body: object) {
  return server.request("PATCH", "/account", { user, body });
}

test("stores a cleaned display name and clears hasDefaultName", async () => {
  await updateAccount({ displayName: "  Le\u0302   Tudo " });

  const { body } = await server.request("GET", "/account", { user });

  expect(body).toMatchObject({ displayName: "Lê Tudo", hasDefaultName: false });
});

test("changes only the fields in the request", async () => {
  await updateAccount({ locale: "en", pushToken: "device-token" });

  const { body } = await updateAccount({ notifyDaily: true, notifyTime: "07:30" });

  expect(body).toMatchObject({
    locale: "en",
    pushToken: "device-token",
    notifyDaily: true,
    notifyTime: "07:30",
    hasDefaultName: true,
  });
});

test("clears the push token", async () => {
  await updateAccount({ pushToken: "device-token" });

  expect((await updateAccount({ pushToken: null })).body.pushToken).toBeNull();
});

test("ignores a role in the request", async () => {
  expect((await updateAccount({ role: "moderator" })).body.role).toBe("member");
});

test.each([
  { displayName: " ab " },
  { displayName: "a".repeat(31) },
  { notifyTime: "24:00" },
  { locale: "es" },
])("refuses %j", async (changes) => {
  expect((await updateAccount(changes)).status).toBe(400);
});
