const light = {
  page: "#ECE7DB",
  card: "#F7F4EB",
  ink: "#332D24",
  muted: "#6A5C46",
  hairline: "#D5CBB6",
  accent: "#9A4F36",
  onAccent: "#FFFDF7",
  azulejo: "#27508F",
  glaze: "#FFFDF7",
  positive: "#2F6F4B",
  negative: "#B02F48",
  backdrop: "#1A161166",
  wallpaper: "#8FA6C8",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: "#1A1611",
  card: "#29231B",
  ink: "#EEE7D9",
  muted: "#B5A78C",
  hairline: "#463B2C",
  accent: "#DB9672",
  onAccent: "#1A1611",
  azulejo: "#9DBBEA",
  glaze: "#332C22",
  positive: "#7CC796",
  negative: "#EC8497",
  backdrop: "#000000A6",
  wallpaper: "#3F5577",
};

export const COLORS = { light, dark };
