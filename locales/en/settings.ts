export const settings = {
  language: {
    title: "Language",
    auto: "Automatic",
    pt: "Português",
    en: "English",
    note: "Applies to the menus. Definitions are always in Portuguese.",
  },
  homeScreen: "Home screen",
  widgets: "Widgets",
};
