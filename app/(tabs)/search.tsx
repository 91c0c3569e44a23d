import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScreenScrollView } from "../../components/screen/ScreenScrollView";
import { ReverseSearch } from "../../components/search/ReverseSearch";
import { MAX_QUERY_LENGTHS, SearchBar, type SearchMode } from "../../components/search/SearchBar";
import { WordSearch } from "../../components/search/WordSearch";
import { cleanText } from "../../contract/text";

export default function SearchRoute() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<SearchMode>("word");
  const [fullText, setFullText] = useState("");
  // Truncated on read, so that a long description survives a switch to Word mode and back.
  const text = fullText.slice(0, MAX_QUERY_LENGTHS[mode]);
  const query = cleanText(text);
  return (
    <Screen documentTitle={t("tabs.search")}>
      <ScreenHeader title={t("tabs.search")} />
      <SearchBar text={text} mode={mode} onChangeText={setFullText} onChangeMode={setMode} />
      <ScreenScrollView testID="search-results" onScrollBeginDrag={() => Keyboard.dismiss()}>
        {mode === "word" ? (
          <WordSearch
            query={query}
            onSelectExample={setFullText}
            onSearchByMeaning={() => setMode("reverse")}
          />
        ) : (
          <ReverseSearch description={query} onSelectExample={setFullText} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
