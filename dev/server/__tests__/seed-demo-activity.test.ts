import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { DEMO_SUBMISSIONS, DEMO_UPVOTE_COUNTS } from "../demo-submissions";
import { seedDemoActivity } from "../seed-demo-activity";

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  for (const wordId of Object.keys(DEMO_UPVOTE_COUNTS)) {
    await insertWord(server.database, wordId, ["Uma definição importada."]);
  }
});
afterEach(() => server.close());

function listMemberDefinitions() {
  return server.database
    .selectFrom("definitions")
    .select(["id", "text", "score"])
    .where("source", "=", "member")
    .orderBy("id")
    .execute();
}

test("an interrupted seed is completed by the next run", async () => {
  const failOnce = jest.fn().mockRejectedValueOnce(new Error("Interrupted"));
  server.app.addHook("onRequest", async (request) => {
    if (request.url === "/api/flags") {
      await failOnce();
    }
  });
  await expect(seedDemoActivity(server.app, server.database)).rejects.toThrow("POST /flags");

  await seedDemoActivity(server.app, server.database);

  expect(await listMemberDefinitions()).toMatchObject(
    DEMO_SUBMISSIONS.map(({ body, publication }) => ({
      text: body.text,
      score: publication?.upvoteCount ?? 0,
    })),
  );
});

test("a second run changes nothing", async () => {
  await seedDemoActivity(server.app, server.database);
  const expectedDefinitions = await listMemberDefinitions();

  await seedDemoActivity(server.app, server.database);

  expect(await listMemberDefinitions()).toEqual(expectedDefinitions);
});

test("a database that has users gets no test logins", async () => {
  const { id } = await server.createUser();

  await seedDemoActivity(server.app, server.database);

  expect(await server.database.selectFrom("users").select("id").execute()).toEqual([{ id }]);
});
