import { useState, type ComponentPropsWithRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { cleanText } from "../../contract/text";
import { useColors } from "../../hooks/useColors";
import { AppText } from "../text/AppText";
import { FieldError } from "./FieldError";

type TextFieldProps = Omit<ComponentPropsWithRef<typeof TextInput>, "onFocus" | "onBlur"> & {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  /** The colour behind the field. */
  surface?: "card" | "page";
};

export function TextField({
  label,
  error,
  characterLimit,
  surface = "page",
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = cleanText(inputProps.value).length;
  const validBorderColor = isFocused ? colors.accent : colors.hairline;
  const inputColors = {
    color: colors.ink,
    backgroundColor: surface === "page" ? colors.card : colors.page,
    borderColor: error === undefined ? validBorderColor : colors.negative,
  };
  return (
    <View style={styles.field}>
      <View style={styles.caption}>
        <AppText variant="section" color="muted" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText variant="note" color={characterCount > characterLimit ? "negative" : "muted"}>
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputColors, style]}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY.definition;

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
  },
  label: { flex: 1 },
  input: {
    fontFamily,
    fontSize,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    // The border shows focus, in place of the browser's outline.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // A line height would misalign the text of a single-line input on iOS.
  multilineInput: { lineHeight, textAlignVertical: "top" },
  error: { paddingHorizontal: SPACING.tiny },
});
