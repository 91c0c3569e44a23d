import { useIosAnnouncement } from "../../hooks/useIosAnnouncement";
import { AppText } from "../text/AppText";

export function FieldError({ message }: { message: string }) {
  useIosAnnouncement(message);
  return (
    <AppText role="alert" aria-live="assertive" variant="gloss" color="negative">
      {message}
    </AppText>
  );
}
