import { useTranslation } from "react-i18next";
import { Platform, Switch } from "react-native";

import { COLORS } from "../../constants/colors";
import { useColors } from "../../hooks/useColors";
import { useSettingsStore } from "../../stores/settings-store";

const THUMB_COLOR = COLORS.light.glaze;

// react-native-web draws a 20-point switch and has its own prop for the thumb when it is on.
const WEB_PROPS = { activeThumbColor: THUMB_COLOR, style: { height: 28 } };

export function ReminderSwitch() {
  const { t } = useTranslation("reminder");
  const colors = useColors();
  const notifyDaily = useSettingsStore((state) => state.notifyDaily);
  return (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={t("dailyWord")}
      value={notifyDaily}
      onValueChange={(isOn) => useSettingsStore.setState({ notifyDaily: isOn })}
      thumbColor={THUMB_COLOR}
      trackColor={{ false: colors.muted, true: colors.accent }}
      {...(Platform.OS === "web" && WEB_PROPS)}
    />
  );
}
