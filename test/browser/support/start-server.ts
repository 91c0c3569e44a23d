import { exportWebApp } from "../../../dev/export-web-app";
import { buildDevApp } from "../../../dev/server/dev-app";
import { dropDatabase } from "../../../dev/server/local-database";
import { prepareDatabase } from "../../../dev/server/prepare-database";
import { registerWebApp } from "../../../server/http/web-app";
import { assertPortIsFree, exitWithStartupError } from "../../../server/startup-errors";
import { BASE_URL, DATABASE_URL, PORT } from "./environment";

/** Serves the dev entry's web build and the real API on a new database of Verbete's own entries. */
async function startServer() {
  await assertPortIsFree({ host: "localhost", port: PORT }, "BROWSER_TEST_PORT");
  await dropDatabase(DATABASE_URL);
  const app = await buildDevApp(await prepareDatabase(DATABASE_URL), BASE_URL);
  await app.register(registerWebApp, { webDirectory: exportWebApp(`browser-tests-${PORT}`) });
  console.log(`Listening on ${await app.listen({ port: PORT })}`);
}

startServer().catch(exitWithStartupError);
