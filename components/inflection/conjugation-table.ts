import isEqual from "lodash/isEqual";
import isMatch from "lodash/isMatch";

import type { Inflection, VerbCell } from "../../contract/grammar";
import type { FormNote } from "../../contract/word-summary";

export type TableCell = {
  /** Empty where a verb is defective; more than one where it has alternatives (pago, pagado). */
  forms: Inflection[];
  isSearched: boolean;
};

export type ConjugationTable = { inflections: Inflection[]; formNote: FormNote | null };

export function getTableCell(table: ConjugationTable, verbCell: VerbCell): TableCell {
  const analyses = table.formNote?.analyses ?? [];
  return {
    forms: table.inflections.filter((inflection) => isMatch(inflection, verbCell)),
    isSearched: analyses.some((analysis) => isEqual(analysis.verbCell, verbCell)),
  };
}
