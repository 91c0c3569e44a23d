import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform, Switch } from "react-native";

import { COLORS } from "../../constants/colors";
import { useColors } from "../../hooks/useColors";
import type { PushGateway } from "../../services/push/push-gateway";
import { disableReminder, enableReminder } from "../../stores/reminder-store";
import { useSettingsStore } from "../../stores/settings-store";
import { showToast } from "../../stores/toast-store";

const THUMB_COLOR = COLORS.light.glaze;

// react-native-web draws a 20-point switch and has its own prop for the thumb when it is on.
const WEB_PROPS = { activeThumbColor: THUMB_COLOR, style: { height: 26 } };

export function ReminderSwitch({ pushGateway }: { pushGateway: PushGateway }) {
  const { t } = useTranslation("reminder");
  const colors = useColors();
  const notifyDaily = useSettingsStore((state) => state.notifyDaily);
  const enableMutation = useMutation({
    mutationFn: () => enableReminder(pushGateway),
    onError: () => showToast(t("updateFailed")),
  });
  return (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={t("dailyWord")}
      value={notifyDaily || enableMutation.isPending}
      onValueChange={(isOn) => (isOn ? enableMutation.mutate() : disableReminder())}
      thumbColor={THUMB_COLOR}
      trackColor={{ false: colors.muted, true: colors.accent }}
      {...(Platform.OS === "web" && WEB_PROPS)}
    />
  );
}
