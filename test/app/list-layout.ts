import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { settleApp } from "./interactions";

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

/** Gives every scroll view a size. A LegendList renders no rows until it has one. */
export async function layOutLists() {
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    fireEvent(scrollView, "layout", { nativeEvent: { layout: LIST_LAYOUT }, persist() {} });
  }
  await settleApp();
}
