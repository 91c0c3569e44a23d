import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { Touchable, type TouchableProps } from "../button/Touchable";
import { Divider } from "../card/Divider";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-symbols";
import { AppText } from "../text/AppText";

type CardActionProps = Omit<TouchableProps, "role" | "children" | "style"> & {
  label: string;
  icon: IconName;
};

/** A full-width secondary action inside a card, under a divider. */
export function CardAction({ label, icon, ...touchableProps }: CardActionProps) {
  return (
    <View style={styles.container}>
      <Divider />
      <Touchable role="button" {...touchableProps} style={styles.row}>
        <AppText variant="gloss" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={18} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.tiny, marginBottom: -SPACING.small },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  label: { flex: 1 },
});
