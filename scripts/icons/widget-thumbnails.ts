// The static pictures in Android's widget picker, which shows the translated title beside them.

import { COLORS } from "../../constants/colors";
import { createDiceSvg } from "../../widgets/android/dice-svg";
import { WIDGET_METRICS } from "../../widgets/metrics";

const { card, ink, muted, accent } = COLORS.light;
const { padding, cornerRadius, iconSize, small, medium } = WIDGET_METRICS;

function drawText(lemma: string, glossLines: string[], top: number, sizes: typeof small): string {
  const baseline = top + sizes.lemmaFontSize;
  const glossSpans = glossLines.map((line) => `<tspan x="${padding}" dy="1.4em">${line}</tspan>`);
  return `<text x="${padding}" y="${baseline}" font-size="${sizes.lemmaFontSize}" font-weight="600" fill="${ink}">${lemma}</text>
    <text y="${baseline + 4}" font-size="${sizes.bodyFontSize}" fill="${muted}">${glossSpans.join("")}</text>`;
}

function createCardSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <rect width="${width}" height="${height}" rx="${cornerRadius}" fill="${card}"/>${content}
  </svg>`;
}

export const DAY_THUMBNAIL_SVG = createCardSvg(
  300,
  112,
  drawText(
    "cafuné",
    ["Carinho feito com a ponta dos dedos", "no cabelo de alguém."],
    padding,
    medium,
  ),
);

export const RANDOM_THUMBNAIL_SVG = createCardSvg(
  140,
  140,
  `<svg x="${padding}" y="${padding}" width="${iconSize}" height="${iconSize}">${createDiceSvg(accent)}</svg>
  ${drawText("alvorada", ["A primeira", "claridade da", "manhã."], padding + iconSize + 4, small)}`,
);
