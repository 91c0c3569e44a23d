// The artwork, as SVG fragments. A tile is TILE_SIZE units wide and centred on the origin.

export const TILE_SIZE = 1000;
const EDGE = TILE_SIZE / 2;

type TileColors = { azulejo: string; glaze: string };

function repeatOnFourSides(fragment: string): string {
  return [0, 90, 180, 270]
    .map((angle) => `<g transform="rotate(${angle})">${fragment}</g>`)
    .join("");
}

function drawSquare(attributes: string): string {
  return `<rect x="${-EDGE}" y="${-EDGE}" width="${TILE_SIZE}" height="${TILE_SIZE}" ${attributes}/>`;
}

function drawLetter(color: string, fontSize: number): string {
  // A V is top-heavy, so it sits a little below the geometric centre.
  const baseline = fontSize * 0.365;
  return `<text y="${baseline}" font-size="${fontSize}" font-weight="600" text-anchor="middle" fill="${color}">V</text>`;
}

/** A barbed quatrefoil: a square with a lobe on each side. */
function drawQuatrefoil(inset: number, attributes: string): string {
  const lobeCentre = 196;
  const lobeRadius = 216 - inset;
  const side = 292 - inset;
  const chord = Math.sqrt(lobeRadius ** 2 - (side - lobeCentre) ** 2);
  const arc = `A${lobeRadius} ${lobeRadius} 0 0 1`;
  return `<path ${attributes} d="M${-side} ${-side}
    H${-chord} ${arc} ${chord} ${-side} H${side}
    V${-chord} ${arc} ${side} ${chord} V${side}
    H${chord} ${arc} ${-chord} ${side} H${-side}
    V${chord} ${arc} ${-side} ${-chord} Z"/>`;
}

function drawMedallion({ azulejo, glaze }: TileColors): string {
  return `${drawQuatrefoil(0, `fill="${azulejo}"`)}
    ${drawQuatrefoil(28, `fill="none" stroke="${glaze}" stroke-width="9"`)}
    ${drawLetter(glaze, 600)}`;
}

function drawPetal(angle: number, length: number, width: number): string {
  return `<path transform="rotate(${angle})" d="M0 0
    C${length * 0.35} ${-width * 0.3} ${length * 0.7} ${-width} ${length} 0
    C${length * 0.7} ${width} ${length * 0.35} ${width * 0.3} 0 0 Z"/>`;
}

/** The flower that four tiles form where they meet on a wall. A quarter of it is on this tile. */
function drawCornerFlower({ azulejo, glaze }: TileColors): string {
  const palePetals = drawPetal(22.5, 300, 70) + drawPetal(67.5, 300, 70);
  const solidPetals = drawPetal(0, 340, 74) + drawPetal(45, 262, 62);
  return `<g transform="translate(${-EDGE} ${-EDGE})" fill="${azulejo}">
    <g opacity="0.5">${repeatOnFourSides(palePetals)}</g>
    ${repeatOnFourSides(solidPetals)}
    <circle r="82" stroke="${glaze}" stroke-width="12"/>
  </g>`;
}

/** The full-bleed tile. The system rounds its corners. */
export function drawTile(colors: TileColors): string {
  return `${drawSquare(`fill="${colors.glaze}"`)}
    ${repeatOnFourSides(drawCornerFlower(colors))}
    ${drawMedallion(colors)}`;
}

export function drawRoundedTile(colors: TileColors): string {
  return `<clipPath id="tile">${drawSquare('rx="70"')}</clipPath>
    <g clip-path="url(#tile)">${drawTile(colors)}</g>`;
}

/** The tile without ornaments, for sizes at which they would blur. */
export function drawPlainTile({ azulejo, glaze }: TileColors): string {
  return `${drawSquare(`rx="190" fill="${azulejo}"`)}
    ${drawSquare(`rx="140" transform="scale(0.84)" fill="none" stroke="${glaze}" stroke-width="34"`)}
    ${drawLetter(glaze, 800)}`;
}

/** Android tints these images, so the glaze becomes transparent and the blue becomes white. */
function drawSilhouette(drawShape: (colors: TileColors) => string): string {
  return `<mask id="shape">${drawShape({ azulejo: "white", glaze: "black" })}</mask>
    ${drawSquare('fill="white" mask="url(#shape)"')}`;
}

export const MEDALLION_SILHOUETTE = drawSilhouette(drawMedallion);
export const PLAIN_TILE_SILHOUETTE = drawSilhouette(drawPlainTile);
