import { router } from "expo-router";

import type { WordTab } from "../constants/word-tabs";

export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** `form` is the inflected form or variant spelling through which the word was found. */
export function openWord(wordId: string, params: { tab?: WordTab; form?: string } = {}): void {
  router.push({ pathname: "/word/[id]", params: { id: wordId, ...params } });
}

export function openSignIn(): void {
  router.navigate("/sign-in");
}
