import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from "expo-router/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TAB_BAR_CLEARANCE } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { TabBarOverlapContext } from "../../hooks/useScrollContentStyle";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { TABS } from "./tabs";

type TabButtonProps = TabTriggerSlotProps & { tab: (typeof TABS)[number] };

function TabButton({ tab, isFocused, ...triggerProps }: TabButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isFocused ? "accent" : "muted";
  return (
    <Touchable
      {...triggerProps}
      role="link"
      aria-current={isFocused ? "page" : undefined}
      style={[styles.tab, isFocused && { backgroundColor: colors.page }]}
    >
      <Icon name={isFocused ? tab.selectedIcon : tab.icon} color={color} size={24} />
      <AppText
        variant="note"
        font={isFocused ? "semibold" : "regular"}
        color={color}
        numberOfLines={1}
      >
        {t(`tabs.${tab.name}`)}
      </AppText>
    </Touchable>
  );
}

export function AppTabs() {
  const colors = useColors();
  return (
    <TabBarOverlapContext value={TAB_BAR_CLEARANCE}>
      <Tabs>
        <TabSlot style={styles.slot} />
        <View
          style={[
            styles.fade,
            { backgroundImage: `linear-gradient(transparent, ${colors.page} 45%)` },
          ]}
        />
        <TabList
          role="navigation"
          style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
          {TABS.map((tab) => (
            <TabTrigger key={tab.name} name={tab.name} href={tab.href} asChild>
              <TabButton tab={tab} />
            </TabTrigger>
          ))}
        </TabList>
      </Tabs>
    </TabBarOverlapContext>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexShrink: 1 },
  fade: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: TAB_BAR_CLEARANCE + SPACING.section,
    pointerEvents: "none",
  },
  bar: {
    position: "absolute",
    bottom: SPACING.large,
    alignSelf: "center",
    width: "94%",
    maxWidth: 336,
    padding: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  tab: { flex: 1, alignItems: "center", paddingVertical: 5, borderRadius: RADIUS.pill },
});
