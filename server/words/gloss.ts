import { sql, type RawBuilder } from "kysely";
import truncate from "lodash/truncate";

const MAX_GLOSS_LENGTH = 160;
const WORD_SEPARATOR = /[,;:]? /;

/** Truncates a long `text` before a match of `separator`, and appends an ellipsis. */
export function truncateGloss(text: string, separator = WORD_SEPARATOR): string {
  return truncate(text, { length: MAX_GLOSS_LENGTH, separator, omission: "…" });
}

/** The SQL counterpart of `truncateGloss`, for glosses that PostgreSQL computes. */
export function buildTruncatedGloss(text: RawBuilder<unknown>): RawBuilder<string> {
  const lastWordPattern = sql.lit(`${WORD_SEPARATOR.source}[^ ]*$`);
  return sql`case
    when length(${text}) > ${MAX_GLOSS_LENGTH}
      then regexp_replace(left(${text}, ${MAX_GLOSS_LENGTH}), ${lastWordPattern}, '') || '…'
    else ${text}
  end`;
}
