export const TABS = [
  { name: "index", href: "/", icon: "home", selectedIcon: "homeFilled" },
  { name: "search", href: "/search", icon: "search", selectedIcon: "search" },
  { name: "favourites", href: "/favourites", icon: "heart", selectedIcon: "heartFilled" },
  { name: "settings", href: "/settings", icon: "settings", selectedIcon: "settingsFilled" },
] as const;
