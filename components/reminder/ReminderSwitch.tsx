import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { PushGateway } from "../../services/push/push-gateway";
import { disableReminder, enableReminder } from "../../stores/reminder-store";
import { useSettingsStore } from "../../stores/settings-store";
import { showToast } from "../../stores/toast-store";
import { Toggle } from "../field/Toggle";

export function ReminderSwitch({ pushGateway }: { pushGateway: PushGateway }) {
  const { t } = useTranslation("reminder");
  const notifyDaily = useSettingsStore((state) => state.notifyDaily);
  const enableMutation = useMutation({
    mutationFn: () => enableReminder(pushGateway),
    onError: () => showToast(t("updateFailed")),
  });
  return (
    <Toggle
      label={t("dailyWord")}
      isOn={notifyDaily || enableMutation.isPending}
      onChange={(isOn) => (isOn ? enableMutation.mutate() : disableReminder())}
    />
  );
}
