import { useNavigation } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, SPACING } from "../../constants/layout";
import { DESCRIPTION_LENGTH, SEARCH_LENGTH } from "../../contract/limits";
import { cleanText } from "../../contract/text";
import { useTabPress } from "../../hooks/useTabPress";
import { useOpenBestMatch } from "../../hooks/useWordSearch";
import { SearchField, type SearchFieldHandle } from "../field/SearchField";
import { SegmentedControl } from "../field/SegmentedControl";

const SEARCH_MODES = ["word", "reverse"] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export const MAX_QUERY_LENGTHS = { word: SEARCH_LENGTH.max, reverse: DESCRIPTION_LENGTH.max };

const DESCRIPTION_FIELD_PROPS = {
  variant: "definition",
  multiline: true,
  // Enter submits and inserts no line break.
  blurOnSubmit: true,
  // ARIA allows the searchbox role only on a single-line input.
  role: undefined,
} as const;

type SearchBarProps = {
  text: string;
  mode: SearchMode;
  onChangeText: (text: string) => void;
  onChangeMode: (mode: SearchMode) => void;
};

export function SearchBar({ text, mode, onChangeText, onChangeMode }: SearchBarProps) {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const openBestMatch = useOpenBestMatch();
  const fieldRef = useRef<SearchFieldHandle>(null);
  useTabPress(() => fieldRef.current?.focus());

  function submitQuery() {
    const query = cleanText(text);
    if (mode === "word" && query.length >= SEARCH_LENGTH.min) {
      void openBestMatch(query);
    }
  }

  return (
    <View style={styles.bar}>
      <SearchField
        ref={fieldRef}
        label={t(`fieldLabels.${mode}`)}
        {...(mode === "reverse" && DESCRIPTION_FIELD_PROPS)}
        // Native tabs mount this screen at launch, behind Home.
        autoFocus={navigation.isFocused()}
        maxLength={MAX_QUERY_LENGTHS[mode]}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitQuery}
        style={[styles.input, mode === "reverse" && styles.multilineInput]}
      />
      <SegmentedControl
        label={t("modeLabel")}
        options={SEARCH_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={onChangeMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: CARD_GAP, paddingHorizontal: SPACING.margin, paddingBottom: CARD_GAP },
  // The modes differ in font size, and the toggle must not move between them.
  input: { minHeight: 60 },
  multilineInput: { maxHeight: 112, paddingTop: 17, paddingBottom: 17 },
});
