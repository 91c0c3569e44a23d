import { useEffect } from "react";

import { i18n } from "../locales/i18n";
import { runNowAndOnForeground } from "../services/app-state";
import { createReminders } from "../services/push/reminder-schedule";
import { syncReminder } from "../stores/reminder-store";
import { useSettingsStore } from "../stores/settings-store";
import { showToast } from "../stores/toast-store";
import { useInterfaceLanguage } from "./useInterfaceLanguage";
import { usePicks } from "./usePicks";
import { useServices } from "./useServices";

/** Reschedules after any change, and in the foreground, as permission or time zone may differ. */
export function useReminderSync(): void {
  const { pushGateway } = useServices();
  const { notifyDaily, notifyTime } = useSettingsStore();
  const picks = usePicks().data;
  const language = useInterfaceLanguage();

  useEffect(() => {
    if (!pushGateway) {
      return undefined;
    }
    return runNowAndOnForeground(() => {
      syncReminder(pushGateway, createReminders(picks, language)).catch(() =>
        showToast(i18n.t("reminder:updateFailed")),
      );
    });
  }, [pushGateway, notifyDaily, notifyTime, picks, language]);
}
