import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { CartonResult } from '../../store/domain/calculators/carton/cartonResult';
import type { CartonInput } from '../../store/domain/calculators/carton/cartonSchema';
import type { Decimal } from '../../store/domain/decimal';
import { formatTapeInches } from '../../store/domain/length';
import type { Evaluation } from '../calculator/useCalculatorResult';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { useColors } from '../ui/theme';
import { fontFamily } from '../ui/tokens';
import { calculateBlankLayout, DIAGRAM_HEIGHT, LABEL_FONT_SIZE } from './blankLayout';

type CartonEvaluation = Evaluation<CartonInput, CartonResult>;

function BlankDrawing({ input, result, width }: CartonEvaluation & { width: number }): ReactNode {
  const colors = useColors();
  const { formatLengthNumber } = useFormatter();
  const { outerLength, outerWidth, outerHeight } = result.size;
  const flap = outerWidth.div(2);
  const panels = [outerLength, outerWidth, outerLength, outerWidth].slice(0, 4 / input.pieceCount);
  // The en space keeps "9 1/2" from reading as "91/2".
  const formatScore = (mm: Decimal): string =>
    input.unit === 'in'
      ? formatTapeInches(mm).replace('≈ ', '≈').replace(' ', '\u2002')
      : formatLengthNumber(mm, 'mm');
  const texts = {
    panels: panels.map(formatScore),
    flap: formatScore(flap),
    height: formatScore(outerHeight),
  };
  const dimensions = {
    joint: input.joint.mm.toNumber(),
    panels: panels.map((panel) => panel.toNumber()),
    flap: flap.toNumber(),
    height: outerHeight.toNumber(),
    cutLength: result.cuttingPlan.cutLength.toNumber(),
    cutWidth: result.cuttingPlan.chargedWidth.toNumber(),
  };
  const layout = calculateBlankLayout(dimensions, texts, width);
  const description =
    `Carton blank, in ${input.unit === 'in' ? 'inches' : 'millimetres'}. Along the sheet: joint ${formatScore(input.joint.mm)}, ` +
    `panels ${texts.panels.join(', ')}. Across: flap ${texts.flap}, height ${texts.height}, flap ${texts.flap}.`;

  return (
    <View accessible role="img" aria-label={description} testID="diagram-blank">
      <Svg width={width} height={DIAGRAM_HEIGHT} fill="none">
        {layout.trimPath ? (
          <Path d={layout.trimPath} stroke={colors.textMuted} strokeDasharray="2 3" />
        ) : null}
        <Path d={layout.outlinePath} fill={colors.diagramFill} stroke={colors.diagramStroke} />
        <Path d={layout.scorePath} stroke={colors.diagramStroke} strokeDasharray="4 3" />
        <G
          fill={colors.text}
          fontFamily={fontFamily.regular}
          fontSize={LABEL_FONT_SIZE * layout.labelScale}
          textAnchor="middle"
        >
          {layout.labels.map(({ text, x, y }, index) => (
            <SvgText key={index} x={x} y={y + LABEL_FONT_SIZE / 3}>
              {text}
            </SvgText>
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** The blank to scale. Its height is constant, so typing moves nothing below it. */
export function BlankDiagram({ evaluation }: { evaluation: CartonEvaluation | null }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {evaluation ? (
        width > 0 && <BlankDrawing {...evaluation} width={width} />
      ) : (
        <Text color="textMuted">Complete the fields to see the blank</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: DIAGRAM_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
