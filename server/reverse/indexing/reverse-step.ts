import { sql } from "kysely";

import type { RankingStep } from "../../lexicon/ranking/ranking-step";
import { isFigurative } from "../../lexicon/relations/sense-nodes";
import { stageTable } from "../../lexicon/storage/stage-table";
import { type Corpus, loadCorpus } from "./corpus";
import { collectLinkEvidence } from "./link-evidence";
import { listTermRows, roundWeight } from "./term-rows";
import { collectTextEvidence } from "./text-evidence";

function* listSenseRows(corpus: Corpus) {
  for (const { sense, terms, weight, isSuspect } of corpus.definitions) {
    yield {
      definition_id: sense.definitionId,
      terms: terms.map((term) => corpus.terms[term] ?? ""),
      weight: roundWeight(weight),
      is_figurative: isFigurative(sense),
      is_suspect: isSuspect,
    };
  }
}

export const reverseStep: RankingStep = {
  name: "reverse index",
  version: 2,
  stageTables: async (lexicon, connection) => {
    const corpus = await loadCorpus(lexicon, connection.database);
    const texts = collectTextEvidence(corpus);
    const links = collectLinkEvidence(lexicon, corpus, texts.meanings);
    return [
      await stageTable(connection, {
        table: "reverse_senses",
        keyColumns: ["definition_id"],
        valueColumns: ["terms", "weight", "is_figurative", "is_suspect"],
        rows: listSenseRows(corpus),
        scope: sql`exists (select from definitions where id = definition_id and source <> 'member')`,
      }),
      await stageTable(connection, {
        table: "reverse_terms",
        keyColumns: ["term"],
        valueColumns: ["weight", "neighbors", "postings"],
        rows: listTermRows(lexicon, corpus, { ...texts, ...links }),
      }),
    ];
  },
};
