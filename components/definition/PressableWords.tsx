import { Text } from "react-native";

import { findWordRanges, splitByRanges } from "../text/text-ranges";

type PressableWordsProps = { text: string; onPressWord: (word: string) => void };

/** The children of a Text in which every word can be pressed. */
export function PressableWords({ text, onPressWord }: PressableWordsProps) {
  return splitByRanges(text, findWordRanges(text)).map((segment, index) =>
    segment.isInRange ? (
      // The default role, "link", would make each word a separate screen reader element.
      <Text key={index} role="none" onPress={() => onPressWord(segment.text)}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
