import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultText, type ResultProps } from '../ui/ResultText';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';

interface ResultTableProps {
  /** With the row index and the column name, forms the test ids `result-<name>.<index>.<column>`. */
  name: string;
  labelHeading: string;
  rowLabels: readonly string[];
  columns: readonly { name: string; heading: string; values: readonly ResultProps['value'][] | undefined }[];
}

export function ResultTable({ name, labelHeading, rowLabels, columns }: ResultTableProps): ReactNode {
  const textProps = { size: 'caption', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  const getCellStyle = (columnIndex: number): object =>
    columnIndex === columns.length - 1 ? styles.lastCell : styles.cell;
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        <Text {...textProps} role="columnheader" color="textMuted" style={styles.label}>
          {labelHeading}
        </Text>
        {columns.map((column, columnIndex) => (
          <Text
            {...textProps}
            key={column.name}
            role="columnheader"
            color="textMuted"
            style={getCellStyle(columnIndex)}
          >
            {column.heading}
          </Text>
        ))}
      </View>
      {rowLabels.map((label, rowIndex) => (
        <View key={rowIndex} role="row" style={styles.row}>
          <Text {...textProps} role="rowheader" style={styles.label}>
            {label}
          </Text>
          {columns.map((column, columnIndex) => (
            <ResultText
              {...textProps}
              key={column.name}
              role="cell"
              name={`${name}.${rowIndex}.${column.name}`}
              value={column.values?.[rowIndex]}
              weight="medium"
              style={getCellStyle(columnIndex)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1.7 },
  cell: { flex: 1.1, textAlign: 'right' },
  lastCell: { flex: 1.8, textAlign: 'right' },
});
