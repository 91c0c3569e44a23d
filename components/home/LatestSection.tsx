import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { WordSummary } from "../../contract/word-summary";
import { SectionHeader } from "../card/SectionHeader";
import { WordListSkeleton } from "../word-list/WordListSkeleton";
import { WordSection } from "../word-list/WordSection";

/** `words` is undefined while loading. */
export function LatestSection({ words }: { words: WordSummary[] | undefined }) {
  const { t } = useTranslation(["home", "common"]);
  if (!words) {
    return (
      <>
        <SectionHeader title={t("latestWords")} />
        <WordListSkeleton rowCount={4} />
      </>
    );
  }
  const action = { label: t("common:seeMore"), onPress: () => router.navigate("/latest") };
  return <WordSection title={t("latestWords")} action={action} words={words} />;
}
