import { type RawBuilder, sql } from "kysely";

/**
 * Wraps a parameter in a subquery, which hides its value from the planner. PostgreSQL then reuses
 * a prepared statement's plan; otherwise it plans each execution, which takes longer than running it.
 */
export function hideFromPlanner(value: string | string[]): RawBuilder<unknown> {
  const type = Array.isArray(value) ? sql`text[]` : sql`text`;
  return sql`(select ${value}::${type})::${type}`;
}

/** Returns a text that sorts after every text that starts with `prefix`. */
export function getPrefixEnd(prefix: string): string {
  return `${prefix}\u{10ffff}`;
}

/** Unlike LIKE, a range uses the index even though the planner does not see `prefix`. */
export function hasPrefix(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${hideFromPlanner(prefix)} and ${hideFromPlanner(getPrefixEnd(prefix))}`;
}

export function isOneOf(column: string, values: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${hideFromPlanner(values)})`;
}
