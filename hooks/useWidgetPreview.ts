import { useState } from "react";

import type { WidgetKind } from "../widgets/kinds";
import { buildWidgetTimelines, getCurrentContent } from "../widgets/timeline";
import { useInterfaceLanguage } from "./useInterfaceLanguage";
import { usePicks } from "./usePicks";
import { useRandomBatch } from "./useRandomBatch";

/** Returns what a widget shows now, and the query that its words come from. */
export function useWidgetPreview(kind: WidgetKind) {
  const queries = { day: usePicks(), random: useRandomBatch() };
  const language = useInterfaceLanguage();
  const [now] = useState(() => new Date());
  const timelines = buildWidgetTimelines({
    picks: queries.day.data,
    randomWords: queries.random.data?.words,
    language,
    now,
  });
  return { content: getCurrentContent(timelines[kind], now), query: queries[kind] };
}
