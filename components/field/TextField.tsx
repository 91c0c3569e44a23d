import { useState, type ComponentPropsWithRef } from "react";
import { StyleSheet, TextInput } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { cleanText } from "../../contract/text";
import { useColors } from "../../hooks/useColors";
import { useInputColorProps } from "../../hooks/useInputColorProps";
import { AppText } from "../text/AppText";
import { Field } from "./Field";

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = cleanText(text).length;
  return (
    <AppText variant="note" color={characterCount > limit ? "negative" : "muted"}>
      {characterCount}/{limit}
    </AppText>
  );
}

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
  const colorProps = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.hairline;
  const inputColors = {
    color: colors.ink,
    backgroundColor: surface === "page" ? colors.card : colors.page,
    borderColor: error === undefined ? validBorderColor : colors.negative,
  };
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );
  return (
    <Field label={label} counter={counter} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        {...colorProps}
        // A multiline input grows instead, so that iOS scrolls the screen to keep the caret visible.
        scrollEnabled={false}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputColors, style]}
      />
    </Field>
  );
}

const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY.definition;

const styles = StyleSheet.create({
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
});
