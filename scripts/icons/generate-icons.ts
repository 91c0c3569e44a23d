import { writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { COLORS } from "../../constants/colors";
import { FONT_FILES } from "../../constants/font-files";
import {
  drawPlainTile,
  drawRoundedTile,
  drawTile,
  MEDALLION_SILHOUETTE,
  PLAIN_TILE_SILHOUETTE,
  TILE_SIZE,
} from "./azulejo";
import { DAY_THUMBNAIL_SVG, RANDOM_THUMBNAIL_SVG } from "./widget-thumbnails";

// A launcher shows 72 dp of an adaptive icon's 108. At 60 dp a round mask keeps the flowers.
const ADAPTIVE_ICON_SCALE = 60 / 108;
// A notification icon has 2 dp of padding on each side of its 24 dp.
const NOTIFICATION_ICON_SCALE = 20 / 24;
// iOS tints a greyscale icon by its brightness.
const TINTED_COLORS = { azulejo: "white", glaze: "black" };

/** `scale` is the fraction of the image's width that the tile takes. */
function createIconSvg(artwork: string, scale = 1): string {
  const size = TILE_SIZE / scale;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${artwork}</svg>`;
}

function writePng(name: string, width: number, svg: string): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: "width", value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false, defaultFontFamily: "Source Serif 4" },
  });
  const outputPath = `assets/${name}.png`;
  writeFileSync(outputPath, renderer.render().asPng());
  console.log(`Wrote ${outputPath}`);
}

writePng("icon", 1024, createIconSvg(drawTile(COLORS.light)));
writePng("icon-dark", 1024, createIconSvg(drawTile(COLORS.dark)));
writePng("icon-tinted", 1024, createIconSvg(drawTile(TINTED_COLORS)));
writePng("adaptive-icon", 1024, createIconSvg(drawTile(COLORS.light), ADAPTIVE_ICON_SCALE));
writePng("monochrome-icon", 1024, createIconSvg(MEDALLION_SILHOUETTE, ADAPTIVE_ICON_SCALE));
writePng("notification-icon", 96, createIconSvg(PLAIN_TILE_SILHOUETTE, NOTIFICATION_ICON_SCALE));
writePng("favicon", 96, createIconSvg(drawPlainTile(COLORS.light)));
writePng("splash", 600, createIconSvg(drawRoundedTile(COLORS.light)));
writePng("splash-dark", 600, createIconSvg(drawRoundedTile(COLORS.dark)));
writePng("widget-day", 900, DAY_THUMBNAIL_SVG);
writePng("widget-random", 420, RANDOM_THUMBNAIL_SVG);
