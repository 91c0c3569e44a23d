import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "../text/AppText";
import { FieldError } from "./FieldError";

type FieldProps = {
  label: string;
  counter?: ReactNode;
  error: string | undefined;
  children: ReactNode;
};

/** Lays out a form control between its label and its error. */
export function Field({ label, counter, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.caption}>
        <AppText variant="section" color="muted" style={styles.label}>
          {label}
        </AppText>
        {counter}
      </View>
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
  },
  label: { flex: 1 },
  error: { paddingHorizontal: SPACING.tiny },
});
