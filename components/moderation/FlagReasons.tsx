import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ModerationItem } from "../../contract/moderation";
import { Badge } from "../card/Badge";
import { Icon } from "../icon/Icon";

export function FlagReasons({ reasons }: { reasons: ModerationItem["flagReasons"] }) {
  const { t } = useTranslation("word");
  return (
    <View style={styles.row}>
      <Icon name="flagFilled" size={18} color="negative" />
      {reasons.map(({ reason, count }) => (
        <Badge key={reason} color="negative" label={`${t(`flag.reasons.${reason}`)} · ${count}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
