import { useEffect } from "react";

import { runNowAndOnForeground } from "../services/app-state";
import { buildWidgetTimelines } from "../widgets/timeline";
import { useInterfaceLanguage } from "./useInterfaceLanguage";
import { usePicks } from "./usePicks";
import { useRandomBatch } from "./useRandomBatch";
import { useServices } from "./useServices";

/** Also runs with nothing cached, since an iOS widget is blank until it has a timeline. */
export function useWidgetSync(): void {
  const { widgetGateway } = useServices();
  const picks = usePicks().data;
  const randomWords = useRandomBatch({ enabled: widgetGateway !== null }).data?.words;
  const language = useInterfaceLanguage();

  useEffect(() => {
    if (!widgetGateway) {
      return undefined;
    }
    return runNowAndOnForeground(() => {
      const timelines = buildWidgetTimelines({ picks, randomWords, language, now: new Date() });
      // The widgets keep their previous timelines until the next attempt.
      widgetGateway
        .updateTimelines(timelines)
        .catch((error: unknown) => console.warn("Failed to update the widget timelines", error));
    });
  }, [widgetGateway, picks, randomWords, language]);
}
