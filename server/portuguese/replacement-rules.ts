export type ReplacementRule = [pattern: RegExp, replacement: string];

/** Applies `rules` in order, each to the result of the previous one. */
export function applyRules(text: string, rules: ReplacementRule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Applies the first of `rules` that matches `text`. Returns null if none does. */
export function applyFirstRule(text: string, rules: ReplacementRule[]): string | null {
  const rule = rules.find(([pattern]) => pattern.test(text));
  return rule ? text.replace(...rule) : null;
}
