import { getSiblingDatabaseUrl } from "../../../dev/server/local-database";

// Runs with different ports share nothing, so they can overlap.
export const PORT = Number(process.env.BROWSER_TEST_PORT ?? 3900);
export const BASE_URL = `http://localhost:${PORT}`;
export const DATABASE_URL = getSiblingDatabaseUrl(`browser_${PORT}`);
export const OUTPUT_DIRECTORY = `.cache/browser-tests/${PORT}`;
