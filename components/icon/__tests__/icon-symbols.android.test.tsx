import { render, screen } from "@testing-library/react-native";
import { SymbolView } from "expo-symbols";

import { ICON_SYMBOLS } from "../icon-symbols";

test.each(Object.entries(ICON_SYMBOLS))(
  "the glyph of %s is the character of its Material name",
  async (_name, { material, glyph }) => {
    render(<SymbolView name={{ android: material }} />);

    expect(await screen.findByText(glyph)).toBeOnTheScreen();
  },
);
