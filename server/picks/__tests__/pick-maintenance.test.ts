import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { waitUntil } from "../../../test/server/wait-until";

let server: TestServer;
beforeEach(async () => {
  server = await createTestServer();
  await insertWord(server.database, "brisa", ["Vento leve."]);
  await insertWord(server.database, "treta", ["Briga."], { collection: "slang" });
});
afterEach(() => server.close());

/** The first request starts the timer, which fires when the minute of `time` ends. */
async function postFirstView(time: string) {
  server.clock.set(time);
  await server.request("POST", "/views", { body: { wordId: "brisa" } });
}

async function countViews() {
  return (await server.pool.query("select from word_views")).rowCount;
}

test("erases reader hashes at midnight in Brasília without a request", async () => {
  await postFirstView("2027-01-08T23:59:59.950-03:00");
  expect(await countViews()).toBe(1);

  server.clock.set("2027-01-09T00:00:00-03:00");

  await waitUntil(async () => expect(await countViews()).toBe(0));
});

test("recomputes the popular word on the hour without a request", async () => {
  await postFirstView("2027-01-08T12:59:59.950-03:00");

  server.clock.set("2027-01-08T13:00:00-03:00");

  await waitUntil(async () => {
    const { rows } = await server.pool.query("select word_id, picked_at from daily_picks");
    expect(rows).toEqual([{ word_id: "brisa", picked_at: server.clock.now() }]);
  });
});

test("runs again after a failed run", async () => {
  const logError = jest.spyOn(server.app.log, "error");
  await postFirstView("2027-01-08T23:59:59.950-03:00");
  await server.pool.query("alter table word_views rename to unavailable_views");
  await waitUntil(async () => expect(logError).toHaveBeenCalled());
  await server.pool.query("alter table unavailable_views rename to word_views");

  server.clock.set("2027-01-09T00:00:00-03:00");

  await waitUntil(async () => expect(await countViews()).toBe(0));
});
