import { useLocalSearchParams } from "expo-router";

import { WordScreen } from "../../components/word/WordScreen";
import { WORD_TABS } from "../../constants/word-tabs";
import { cleanLemma } from "../../contract/text";

export default function WordRoute() {
  const params = useLocalSearchParams<{ id: string; tab?: string; form?: string }>();
  const wordId = cleanLemma(params.id);
  const tab = WORD_TABS.find((name) => name === params.tab) ?? "definitions";
  // A deep link can replace the parameters of a mounted route.
  return <WordScreen key={wordId} wordId={wordId} requestedTab={tab} form={params.form} />;
}
