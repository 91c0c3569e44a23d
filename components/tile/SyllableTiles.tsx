import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constants/layout";
import type { Syllable } from "../../contract/grammar";
import { useColors } from "../../hooks/useColors";
import { AppText } from "../text/AppText";

function SyllableTile({ text, isStressed }: Syllable) {
  const colors = useColors();
  const foreground = isStressed ? "onAccent" : "azulejo";
  const backgroundColor = isStressed ? colors.azulejo : colors.glaze;
  return (
    <View style={[styles.tile, { backgroundColor, boxShadow: `0 2px 0 ${colors.hairline}` }]}>
      <View style={[styles.innerBorder, { borderColor: `${colors[foreground]}80` }]}>
        <AppText
          isPortuguese
          variant="rowTitle"
          font={isStressed ? "semibold" : "regular"}
          color={foreground}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function SyllableTiles({ syllables }: { syllables: Syllable[] }) {
  const { t } = useTranslation("grammar");
  if (syllables.length === 0) {
    return null;
  }
  const stressed = syllables.find((syllable) => syllable.isStressed);
  const descriptions = [
    t("syllables", { syllables: syllables.map((syllable) => syllable.text).join(", ") }),
    stressed ? t("stressedSyllable", { syllable: stressed.text }) : "",
  ];
  return (
    <View accessible role="img" aria-label={descriptions.join(" ").trim()} style={styles.row}>
      {syllables.map((syllable, index) => (
        <SyllableTile key={index} {...syllable} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 5, rowGap: 7 },
  tile: { borderRadius: RADIUS.tile, padding: 3 },
  innerBorder: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.tile - 3,
  },
});
