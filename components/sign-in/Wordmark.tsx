import { View } from "react-native";

import { SyllableTiles } from "../tile/SyllableTiles";

const APP_NAME_SYLLABLES = [
  { text: "ver", isStressed: false },
  { text: "be", isStressed: true },
  { text: "te", isStressed: false },
];

export function Wordmark() {
  return (
    <View aria-hidden>
      <SyllableTiles syllables={APP_NAME_SYLLABLES} />
    </View>
  );
}
