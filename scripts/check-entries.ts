import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";

import { readOwnEntries } from "../server/lexicon/own-entries/read-entries";

async function checkEntries(): Promise<void> {
  const entries = await readOwnEntries("server/lexicon/entries");
  const senseCount = sumBy(entries, (entry) => entry.senses.length);
  console.log(`${entries.length} entries, ${senseCount} senses`, countBy(entries, "collection"));
}

checkEntries().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
