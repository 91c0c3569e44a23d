import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { AppText } from "../text/AppText";
import { CardAction } from "./CardAction";

export function OtherDefinitions({ texts }: { texts: string[] }) {
  const { t } = useTranslation("moderation");
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <CardAction
        icon={isExpanded ? "chevronUp" : "chevronDown"}
        label={`${t("otherDefinitions")} · ${texts.length}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)} style={styles.texts}>
          {texts.map((text, index) => (
            <AppText key={index} isPortuguese variant="gloss" color="muted">
              {index + 1}. {text}
            </AppText>
          ))}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.small, paddingBottom: SPACING.tiny },
});
