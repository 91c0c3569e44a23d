import { View } from "react-native";

import { useContentWidth } from "../../hooks/useContentWidth";
import { AppText } from "../text/AppText";
import { Headword } from "../text/Headword";

export function WordHeading({ lemma, subtitle }: { lemma: string; subtitle?: string }) {
  const contentWidth = useContentWidth();
  return (
    <View>
      <Headword role="heading" lemma={lemma} availableWidth={contentWidth} />
      {subtitle !== undefined && (
        <AppText variant="example" color="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
