import { addMinutes } from "date-fns/addMinutes";

import { createPendingDefinition } from "../../../test/server/community-actions";
import { generateEmail, requestLink } from "../../../test/server/sign-in-actions";
import { createTestServer, type TestServer } from "../../../test/server/test-server";
import { deleteExpiredRows } from "../expired-row-cleanup";

const MINUTES_PER_DAY = 24 * 60;

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

async function listNonEmptyTables() {
  const { rows } = await server.pool.query(`
    select 'quota_usages' as name from quota_usages
    union select 'sessions' from sessions
    union select 'sign_in_codes' from sign_in_codes
    union select 'submission_counts' from submission_counts
    order by name
  `);
  return rows.map((row) => row.name);
}

test.each([
  [9, ["quota_usages", "sessions", "sign_in_codes", "submission_counts"]],
  [10, ["quota_usages", "sessions", "submission_counts"]],
  [60, ["sessions", "submission_counts"]],
  [MINUTES_PER_DAY, ["sessions"]],
  [91 * MINUTES_PER_DAY, []],
])("after %i minutes keeps the rows of %j", async (elapsedMinutes, expectedTables) => {
  await createPendingDefinition(server);
  await requestLink(server, generateEmail());

  await deleteExpiredRows(server.database, addMinutes(server.clock.now(), elapsedMinutes));

  expect(await listNonEmptyTables()).toEqual(expectedTables);
});
