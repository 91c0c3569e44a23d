import { StyleSheet, View } from "react-native";

import { useColors } from "../../hooks/useColors";

export function Divider() {
  const colors = useColors();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline }} />;
}
