import type { ComponentProps, ReactNode } from 'react';
import { Decimal } from '../../store/domain/decimal';
import { describePaper, type Paper } from '../../store/domain/paper';
import { ListRow } from '../ui/ListRow';
import { useFormatter } from '../ui/formatterContext';
import { useDayFormatter } from '../ui/useDayFormatter';

export function PaperRow({
  paper,
  ...props
}: { paper: Paper } & Omit<ComponentProps<typeof ListRow>, 'title'>): ReactNode {
  const { localizeText, formatRate } = useFormatter();
  const formatDay = useDayFormatter();
  return (
    <ListRow
      {...props}
      title={paper.name}
      detail={localizeText(describePaper(paper))}
      value={`${formatRate(new Decimal(paper.ratePerKg))}/kg`}
      valueCaption={formatDay(paper.updatedAt)}
    />
  );
}
