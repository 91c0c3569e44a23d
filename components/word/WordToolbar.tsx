import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { WordSummary } from "../../contract/word-summary";
import { usePortugueseVoice } from "../../hooks/usePortugueseVoice";
import { useShareWord } from "../../hooks/useShareWord";
import { speakText } from "../../services/speech";
import { IconButton } from "../button/IconButton";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { ScreenHeader } from "../screen/ScreenHeader";
import { AppText } from "../text/AppText";

function WordActions({ word }: { word: WordSummary }) {
  const { t } = useTranslation("word");
  const voice = usePortugueseVoice();
  const shareWord = useShareWord();
  return (
    <View style={styles.actions}>
      {voice && (
        <IconButton
          icon="speaker"
          label={t("speak")}
          onPress={() => void speakText(word.lemma, voice)}
        />
      )}
      <IconButton icon="share" label={t("share")} onPress={() => void shareWord(word)} />
      <FavouriteButton word={word} />
    </View>
  );
}

type WordToolbarProps = { word: WordSummary | undefined; hasTitle: boolean };

export function WordToolbar({ word, hasTitle }: WordToolbarProps) {
  const title = hasTitle && (
    <AppText aria-hidden variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {word?.lemma}
    </AppText>
  );
  return (
    <ScreenHeader hasBackButton customTitle={title}>
      {word && <WordActions word={word} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginRight: -SPACING.medium },
});
