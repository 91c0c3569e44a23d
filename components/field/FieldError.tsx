import { useIosAnnouncement } from "../../hooks/useIosAnnouncement";
import { AppText } from "../text/AppText";

export function FieldError({ message }: { message: string }) {
  useIosAnnouncement(message);
  return (
    // Unlike View, a native Text ignores aria-live.
    <AppText role="alert" accessibilityLiveRegion="assertive" variant="gloss" color="negative">
      {message}
    </AppText>
  );
}
