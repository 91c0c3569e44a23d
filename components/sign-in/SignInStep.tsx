import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { AppText } from "../text/AppText";

type SignInStepProps = {
  heading: string;
  message: string;
  /** The address or name that ends `message`. */
  emphasizedText?: string;
  children: ReactNode;
};

export function SignInStep({ heading, message, emphasizedText, children }: SignInStepProps) {
  return (
    <Animated.View entering={FadeIn.duration(180)} style={styles.step}>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {heading}
        </AppText>
        <AppText color="muted">
          {message}
          {emphasizedText !== undefined && <AppText font="semibold"> {emphasizedText}</AppText>}
        </AppText>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.large, paddingTop: SPACING.small },
  introduction: { gap: SPACING.tiny },
});
