import { generateEmail, signIn } from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { runModeratorCommand } from "../moderator-command";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test("grant opens the queue to an existing session", async () => {
  const user = await signIn(server);

  await runModeratorCommand(["grant", user.email.toUpperCase()], server.databaseUrl);

  expect((await server.request("GET", "/moderation", { user })).status).toBe(200);
});

test("revoke closes the queue to an existing session", async () => {
  const user = await signIn(server);
  await runModeratorCommand(["grant", user.email], server.databaseUrl);

  await runModeratorCommand(["revoke", user.email], server.databaseUrl);

  expect((await server.request("GET", "/moderation", { user })).status).toBe(403);
});

test("fails for an address without an account", async () => {
  await expect(runModeratorCommand(["grant", generateEmail()], server.databaseUrl)).rejects.toThrow(
    "No account",
  );
});

test.each(["grant", "promote a@verbete.example", "grant a"])(
  "prints the usage for the arguments %j",
  async (line) => {
    await expect(runModeratorCommand(line.split(" "), server.databaseUrl)).rejects.toThrow("Usage");
  },
);

test("names DATABASE_URL when it is missing", async () => {
  await expect(runModeratorCommand(["grant", generateEmail()], undefined)).rejects.toThrow(
    "DATABASE_URL",
  );
});
