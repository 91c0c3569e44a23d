import type { AndroidSymbol, SFSymbol } from "expo-symbols";

type IconSymbols = { ios: SFSymbol; material: AndroidSymbol; isFilled?: true };

const symbols = {
  add: { ios: "plus", material: "add" },
  back: { ios: "arrow.left", material: "arrow_back" },
  bell: { ios: "bell", material: "notifications" },
  check: { ios: "checkmark", material: "check" },
  chevronRight: { ios: "chevron.right", material: "chevron_right" },
  clear: { ios: "xmark.circle.fill", material: "cancel", isFilled: true },
  clock: { ios: "clock", material: "schedule" },
  close: { ios: "xmark", material: "close" },
  delete: { ios: "trash", material: "delete" },
  dice: { ios: "die.face.5", material: "casino" },
  edit: { ios: "pencil", material: "edit" },
  error: { ios: "exclamationmark.circle", material: "error" },
  externalLink: { ios: "arrow.up.right", material: "north_east" },
  flag: { ios: "flag", material: "flag" },
  flagFilled: { ios: "flag.fill", material: "flag", isFilled: true },
  heart: { ios: "heart", material: "favorite" },
  heartFilled: { ios: "heart.fill", material: "favorite", isFilled: true },
  home: { ios: "book", material: "auto_stories" },
  homeFilled: { ios: "book.fill", material: "auto_stories", isFilled: true },
  offline: { ios: "wifi.slash", material: "wifi_off" },
  search: { ios: "magnifyingglass", material: "search" },
  settings: { ios: "gearshape", material: "settings" },
  settingsFilled: { ios: "gearshape.fill", material: "settings", isFilled: true },
  share: { ios: "square.and.arrow.up", material: "ios_share" },
  speaker: { ios: "speaker.wave.2", material: "volume_up" },
  voteDown: { ios: "hand.thumbsdown", material: "thumb_down" },
  voteDownFilled: { ios: "hand.thumbsdown.fill", material: "thumb_down", isFilled: true },
  voteUp: { ios: "hand.thumbsup", material: "thumb_up" },
  voteUpFilled: { ios: "hand.thumbsup.fill", material: "thumb_up", isFilled: true },
} satisfies Record<string, IconSymbols>;

export type IconName = keyof typeof symbols;
export const ICON_SYMBOLS: Record<IconName, IconSymbols> = symbols;
