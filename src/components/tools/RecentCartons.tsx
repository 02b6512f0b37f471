import type { ReactNode } from 'react';
import { useRecentCalculations } from '../../store/queries/calculationQueries';
import { Button } from '../ui/Button';
import { GroupLabel } from '../ui/Card';
import { RowGroup } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { CalculationRow } from './CalculationRow';
import { openTool } from './toolCatalog';

const RECENT_CARTON_COUNT = 5;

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
          <CalculationRow
            key={carton.id}
            calculation={carton}
            testID="row-recentCarton"
            onPress={() => openTool('carton', carton.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
