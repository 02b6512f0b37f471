import type { ComponentProps, ReactNode } from 'react';
import { getCalculationTitle, type CalculationListItem } from '../../store/domain/calculation';
import { ListRow } from '../ui/ListRow';
import { useFormatter } from '../ui/formatterContext';
import { useDayFormatter } from '../ui/useDayFormatter';

/** A saved calculation with its stored figure, in its own currency. */
export function CalculationRow({
  calculation,
  ...props
}: { calculation: CalculationListItem } & Omit<ComponentProps<typeof ListRow>, 'title'>): ReactNode {
  const { numberFormat, formatFigure, localizeText } = useFormatter(calculation.currency);
  const formatDay = useDayFormatter();
  return (
    <ListRow
      {...props}
      title={getCalculationTitle(calculation, numberFormat)}
      detail={[calculation.customer, localizeText(calculation.summary.detail)].filter(Boolean).join(' · ')}
      value={formatFigure(calculation.summary.headline)}
      valueCaption={formatDay(calculation.updatedAt)}
    />
  );
}
