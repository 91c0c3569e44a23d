import { Share } from "react-native";

import type { ShareLink } from "./share.types";

export const shareLink: ShareLink = async ({ text, url }) => {
  // Android ignores the `url` field, so the link is part of the message.
  await Share.share({ message: `${text}\n${url}` });
  return "presented";
};
