export const WIDGET_KINDS = ["day", "random"] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** The names of the generated Swift and Java classes. A change removes placed widgets. */
export const WIDGET_NAMES: Record<WidgetKind, string> = {
  day: "WordOfTheDay",
  random: "RandomWord",
};
