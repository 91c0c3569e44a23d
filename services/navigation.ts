import { router } from "expo-router";

export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function openWord(wordId: string): void {
  router.push({ pathname: "/word/[id]", params: { id: wordId } });
}
