import { createContext, useContext } from "react";

import { COLORS, type Colors } from "../constants/colors";

/** A context, because `useColorScheme` would add a system listener for every text and icon. */
export const ThemeNameContext = createContext<keyof typeof COLORS>("light");

export function useColors(): Colors {
  return COLORS[useContext(ThemeNameContext)];
}
