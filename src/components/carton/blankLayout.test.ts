import { assert, constantFrom, integer, property, tuple } from 'fast-check';
import { calculateBlankLayout, DIAGRAM_HEIGHT, estimateLabelWidth, LABEL_FONT_SIZE } from './blankLayout';

test('labels stay inside the diagram and never overlap, for any box shape', () => {
  const side = constantFrom(20, 400, 3000).chain((max) => integer({ min: 5, max }));
  assert(
    property(
      tuple(side, side, side),
      constantFrom(2, 4),
      constantFrom('', ' 15/16'),
      constantFrom(262, 332, 542),
      ([length, width, height], panelCount, fraction, diagramWidth) => {
        const formatScore = (mm) => (fraction ? `≈${Math.floor(mm / 25.4)}${fraction}` : String(mm));
        const panels = [length, width, length, width].slice(0, panelCount);
        const { labels, labelScale, outlinePath } = calculateBlankLayout(
          {
            joint: 35,
            panels,
            flap: width / 2,
            height,
            cutLength: ((length + width) * panelCount) / 2 + 55,
            cutWidth: width + height + 20,
          },
          { panels: panels.map(formatScore), flap: formatScore(width / 2), height: formatScore(height) },
          diagramWidth,
        );
        const boxes = labels.map(({ text, x, y }) => ({
          x,
          y,
          halfWidth: (estimateLabelWidth(text) * labelScale) / 2,
        }));
        const isInside = ({ x, y, halfWidth }) =>
          x >= halfWidth - 0.01 &&
          x + halfWidth <= diagramWidth + 0.01 &&
          Math.abs(y - DIAGRAM_HEIGHT / 2) <= (DIAGRAM_HEIGHT - LABEL_FONT_SIZE) / 2;
        const hasOverlap = (box) =>
          boxes.some(
            (other) =>
              other !== box &&
              Math.abs(other.x - box.x) < other.halfWidth + box.halfWidth - 0.01 &&
              Math.abs(other.y - box.y) < LABEL_FONT_SIZE,
          );
        expect(boxes.filter((box) => !isInside(box) || hasOverlap(box))).toEqual([]);
        expect(outlinePath).not.toContain('NaN');
      },
    ),
  );
});
