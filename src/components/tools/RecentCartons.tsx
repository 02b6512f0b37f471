import type { ReactNode } from 'react';
import { getCalculationTitle, type CalculationListItem } from '../../store/domain/calculation';
import { formatRelativeDay } from '../../store/domain/localDate';
import { useRecentCalculations } from '../../store/queries/calculationQueries';
import { Button } from '../ui/Button';
import { GroupLabel } from '../ui/Card';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useFormatter } from '../ui/formatterContext';
import { openTool } from './toolCatalog';

const RECENT_CARTON_COUNT = 5;

function RecentCartonRow({ carton }: { carton: CalculationListItem }): ReactNode {
  const { numberFormat, formatFigure, localizeText } = useFormatter(carton.currency);
  return (
    <ListRow
      testID="row-recentCarton"
      title={getCalculationTitle(carton, numberFormat)}
      detail={[carton.customer, localizeText(carton.summary.detail)].filter(Boolean).join(' · ')}
      value={formatFigure(carton.summary.headline)}
      valueCaption={formatRelativeDay(carton.updatedAt)}
      onPress={() => openTool('carton', carton.id)}
    />
  );
}

/** Absent until a carton has been saved. */
export function RecentCartons(): ReactNode {
  const { data: cartons = [], isError, refetch } = useRecentCalculations('carton', RECENT_CARTON_COUNT);
  if (isError) {
    return (
      <Notice tone="error" message="Could not load recent cartons">
        <Button label="Retry" variant="plain" onPress={() => refetch()} />
      </Notice>
    );
  }
  if (cartons.length === 0) return null;
  return (
    <>
      <GroupLabel>Recent cartons</GroupLabel>
      <RowGroup>
        {cartons.map((carton) => (
          <RecentCartonRow key={carton.id} carton={carton} />
        ))}
      </RowGroup>
    </>
  );
}
