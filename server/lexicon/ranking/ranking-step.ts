import type { Lexicon } from "../model/lexicon";
import type { ImportConnection } from "../storage/import-connection";
import type { StagedTable } from "../storage/stage-table";

/** Derives tables from the lexicon. The import writes them after every step has finished. */
export type RankingStep = {
  name: string;
  /** Increase it when the step's output changes, so that the next import ranks again. */
  version: number;
  stageTables(lexicon: Lexicon, connection: ImportConnection): Promise<StagedTable[]>;
};
