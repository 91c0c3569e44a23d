import { useEffect } from "react";

import { openWord } from "../services/navigation";
import { useServices } from "./useServices";

/** Opens the word of a tapped reminder. Call it in the root layout, where navigation is ready. */
export function useReminderTaps(): void {
  const { pushGateway } = useServices();
  useEffect(() => pushGateway?.addTapListener(openWord), [pushGateway]);
}
