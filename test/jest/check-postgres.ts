import { checkDatabaseExists, DEV_DATABASE_URL } from "../../dev/server/local-database";
import { exitWithStartupError } from "../../server/startup-errors";

/** Stops the run with one message when PostgreSQL is unusable, instead of failing every test. */
export default async function checkPostgres() {
  await checkDatabaseExists(DEV_DATABASE_URL).catch(exitWithStartupError);
}
