import { NativeTabs } from "expo-router/unstable-native-tabs";
import { useTranslation } from "react-i18next";

import { FONTS } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";
import { ICON_SYMBOLS } from "../icon/icon-symbols";
import { TABS } from "./tabs";

export function AppTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.accent}
      iconColor={{ default: colors.muted, selected: colors.accent }}
      backgroundColor={colors.card}
      indicatorColor={colors.page}
      labelStyle={{ fontFamily: FONTS.regular }}
      labelVisibilityMode="labeled"
      // iOS 18 and earlier find no scroll view below a header, and would keep the bar transparent.
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, icon, selectedIcon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon
            sf={{ default: ICON_SYMBOLS[icon].ios, selected: ICON_SYMBOLS[selectedIcon].ios }}
            md={ICON_SYMBOLS[icon].material}
          />
          <NativeTabs.Trigger.Label>{t(`tabs.${name}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
