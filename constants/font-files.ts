/** The faces that the widgets embed and the icons are drawn with, relative to the project root. */
export const FONT_FILES = ["400Regular", "400Regular_Italic", "600SemiBold"].map(
  (face) => `./node_modules/@expo-google-fonts/source-serif-4/${face}/SourceSerif4_${face}.ttf`,
);
