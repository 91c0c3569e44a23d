import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { EmptyState } from "../feedback/EmptyState";
import { Chip } from "../field/Chip";
import { PORTUGUESE_LANGUAGE_PROPS } from "../text/AppText";
import type { SearchMode } from "./SearchBar";

const EXAMPLE_QUERIES = {
  word: ["coracao", "pães", "fomos", "caxorro", "mico"],
  reverse: [
    "carinho feito no cabelo",
    "grupo de lobos",
    "que dura pouco tempo",
    "falar muito baixo",
  ],
};

type SearchIntroProps = { mode: SearchMode; onSelectExample: (query: string) => void };

export function SearchIntro({ mode, onSelectExample }: SearchIntroProps) {
  const { t } = useTranslation("search");
  return (
    <EmptyState
      icon={mode === "word" ? "home" : "idea"}
      title={t(`${mode}.introTitle`)}
      message={t(`${mode}.introMessage`)}
    >
      <View style={styles.examples}>
        {EXAMPLE_QUERIES[mode].map((query) => (
          <Chip
            key={query}
            role="button"
            surface="page"
            label={query}
            onPress={() => onSelectExample(query)}
            {...PORTUGUESE_LANGUAGE_PROPS}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  examples: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.small,
  },
});
