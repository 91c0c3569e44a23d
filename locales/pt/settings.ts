export const settings = {
  language: {
    title: "Idioma",
    auto: "Automático",
    pt: "Português",
    en: "English",
    note: "Vale para os menus. As definições são sempre em português.",
  },
  homeScreen: "Tela inicial",
  widgets: "Widgets",
};
