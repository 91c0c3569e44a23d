import { useImperativeHandle, useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { CARD_PADDING, RADIUS, SPACING } from "../../constants/layout";
import { TYPOGRAPHY } from "../../constants/typography";
import { useColors } from "../../hooks/useColors";
import { useInputColorProps } from "../../hooks/useInputColorProps";
import { IconButton } from "../button/IconButton";
import { Icon } from "../icon/Icon";

export type SearchFieldHandle = { focus: () => void };

type SearchFieldProps = TextInputProps & {
  ref?: Ref<SearchFieldHandle>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: "search" | "definition";
};

export function SearchField({ ref, label, variant = "search", ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorProps = useInputColorProps();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  const [isFocused, setIsFocused] = useState(false);
  // A line height would misalign the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];

  function clearText() {
    inputProps.onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: isFocused ? colors.accent : colors.card },
      ]}
    >
      <Icon name="search" size={24} color="muted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...colorProps}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, fontSize, color: colors.ink }, inputProps.style]}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="clear"
          size={20}
          color="muted"
          label={t("clearText")}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.small,
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.tiny,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  // The field's border shows focus, in place of the browser's outline.
  input: { flex: 1, minWidth: 0, paddingVertical: 13, outlineStyle: "solid", outlineWidth: 0 },
});
