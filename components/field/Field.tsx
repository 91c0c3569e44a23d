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

/** Lays out a form control with its label above, and its error and counter below. */
export function Field({ label, counter, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="section" color="muted" style={styles.label}>
        {label}
      </AppText>
      {children}
      <View style={styles.footer}>
        <View style={styles.error}>{error !== undefined && <FieldError message={error} />}</View>
        {counter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  label: { paddingHorizontal: SPACING.tiny },
  footer: { flexDirection: "row", gap: SPACING.medium, padding: SPACING.tiny, paddingTop: 0 },
  error: { flex: 1 },
});
