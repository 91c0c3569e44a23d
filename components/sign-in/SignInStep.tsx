import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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
    <View style={styles.step}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {heading}
        </AppText>
        <View>
          <AppText color="muted">{message}</AppText>
          {emphasizedText !== undefined && <AppText font="semibold">{emphasizedText}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.large, paddingTop: SPACING.small },
  introduction: { gap: SPACING.tiny },
});
