import { setStringAsync } from "expo-clipboard";

import type { ShareLink } from "./share.types";

export const shareLink: ShareLink = async ({ url }) => {
  const isCopied = await setStringAsync(url);
  if (!isCopied) {
    throw new Error("The browser denied clipboard write access");
  }
  return "copied";
};
