import sum from 'lodash/sum';

/** Millimetres as floats: they only position pixels. */
export interface BlankDimensions {
  joint: number;
  panels: number[];
  flap: number;
  height: number;
  cutLength: number;
  cutWidth: number;
}

export interface BlankLabels {
  panels: string[];
  flap: string;
  height: string;
}

export interface PositionedLabel {
  text: string;
  /** The centre of the text. */
  x: number;
  y: number;
}

export interface BlankLayout {
  outlinePath: string;
  scorePath: string;
  /** Empty without trim. */
  trimPath: string;
  labels: PositionedLabel[];
  /** Below 1 when the panel labels are too long to share one line at full size. */
  labelScale: number;
}

export const DIAGRAM_HEIGHT = 156;
export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 16;

const MARGIN = 2;
const LABEL_GAP = 6;
const SLOT_HALF_WIDTH = 1.5;

export function estimateLabelWidth(text: string): number {
  return text.length * LABEL_FONT_SIZE * 0.56;
}

/** Moves ascending `centres` the least distance at which items of `size` neither overlap nor leave 0…`limit`. */
function spreadCentres(centres: number[], size: number, limit: number): number[] {
  const middle = sum(centres) / centres.length;
  const packedStart = middle - (size * (centres.length - 1)) / 2;
  let minimum = size / 2;
  return centres.map((centre, index) => {
    const preferred = index === 0 ? Math.min(centre, packedStart) : centre;
    const position = Math.min(Math.max(preferred, minimum), limit - size * (centres.length - index - 0.5));
    minimum = position + size;
    return position;
  });
}

/** Traces one edge of flaps across `edges`, with a slot down to `scoreY` between each pair. */
function traceFlaps(edges: number[], scoreY: number, tipY: number): string {
  return edges
    .slice(1)
    .map((end, index) => {
      const start = edges[index] ?? end;
      const inset = Math.sign(end - start) * Math.min(SLOT_HALF_WIDTH, Math.abs(end - start) / 4);
      return `H${index === 0 ? start : start + inset}V${tipY}H${index === edges.length - 2 ? end : end - inset}V${scoreY}`;
    })
    .join('');
}

/** Fits one blank to scale in `width` × `DIAGRAM_HEIGHT`. Panel labels move below a blank that is too small for them. */
export function calculateBlankLayout(
  dimensions: BlankDimensions,
  texts: BlankLabels,
  width: number,
): BlankLayout {
  const { joint, panels, flap, height, cutLength, cutWidth } = dimensions;
  const sideLabelWidth = Math.max(estimateLabelWidth(texts.flap), estimateLabelWidth(texts.height));
  const panelLabelWidth = Math.max(...texts.panels.map(estimateLabelWidth));
  const availableWidth = width - sideLabelWidth - LABEL_GAP - MARGIN;
  const drawingHeight = DIAGRAM_HEIGHT - LABEL_HEIGHT - MARGIN;
  const scale = Math.min(availableWidth / cutLength, (drawingHeight - 2 * MARGIN) / cutWidth);

  const sheetLength = joint + sum(panels);
  const sheetWidth = height + 2 * flap;
  const areLabelsInside =
    height * scale >= LABEL_HEIGHT &&
    panels.every((panel, index) => panel * scale >= estimateLabelWidth(texts.panels[index] ?? '') + MARGIN);
  const centreX = MARGIN + availableWidth / 2;
  const centreY = (areLabelsInside ? DIAGRAM_HEIGHT : drawingHeight) / 2;
  const getY = (offsetMm: number): number => centreY + offsetMm * scale;
  const jointX = centreX - (sheetLength * scale) / 2;
  const edges = [0, ...panels].map((_panel, index) => jointX + (joint + sum(panels.slice(0, index))) * scale);
  const [left, right] = [jointX + joint * scale, jointX + sheetLength * scale];
  const [top, bottom] = [getY(-height / 2), getY(height / 2)];
  const jointTaper = (Math.min(joint, height / 2) * scale) / 2;
  const cutRight = centreX + (cutLength * scale) / 2;
  const hasTrim = cutLength * cutWidth > sheetLength * sheetWidth * 1.000001;

  const sideYs = spreadCentres(
    [getY(-(height + flap) / 2), centreY, getY((height + flap) / 2)],
    LABEL_HEIGHT,
    2 * centreY,
  );
  const panelCentres = panels.map((panel, index) => (edges[index] ?? left) + (panel * scale) / 2);
  const panelXs = areLabelsInside
    ? panelCentres
    : spreadCentres(panelCentres, Math.min(panelLabelWidth + LABEL_GAP, width / panels.length), width);
  const panelY = areLabelsInside
    ? centreY
    : Math.max(getY(cutWidth / 2) + MARGIN + LABEL_HEIGHT / 2, Math.max(...sideYs) + LABEL_HEIGHT);

  return {
    outlinePath:
      `M${left} ${top}${traceFlaps(edges, top, getY(-sheetWidth / 2))}V${bottom}` +
      `${traceFlaps([...edges].reverse(), bottom, getY(sheetWidth / 2))}L${jointX} ${bottom - jointTaper}V${top + jointTaper}Z`,
    scorePath: `M${left} ${top}H${right}M${left} ${bottom}H${right}${edges
      .slice(0, -1)
      .map((x) => `M${x} ${top}V${bottom}`)
      .join('')}`,
    trimPath: hasTrim
      ? `M${cutRight} ${getY(-cutWidth / 2)}V${getY(cutWidth / 2)}h${-cutLength * scale}V${getY(-cutWidth / 2)}Z`
      : '',
    labelScale: Math.min(1, width / (panels.length * panelLabelWidth)),
    labels: [
      ...panelXs.map((x, index) => ({ text: texts.panels[index] ?? '', x, y: panelY })),
      ...sideYs.map((y, index) => ({
        text: index === 1 ? texts.height : texts.flap,
        x: cutRight + LABEL_GAP + sideLabelWidth / 2,
        y,
      })),
    ],
  };
}
