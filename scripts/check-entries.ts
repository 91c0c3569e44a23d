import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";

import { OWN_ENTRIES_DIRECTORY, readOwnEntries } from "../server/lexicon/own-entries/read-entries";

async function checkEntries(): Promise<void> {
  const entries = await readOwnEntries(OWN_ENTRIES_DIRECTORY);
  const senseCount = sumBy(entries, (entry) => entry.senses.length);
  console.log(`${entries.length} entries, ${senseCount} senses`, countBy(entries, "collection"));
}

checkEntries().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
