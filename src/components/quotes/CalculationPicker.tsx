import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import type { CalculationListItem } from '../../store/domain/calculation';
import { usePricedCalculations } from '../../store/queries/calculationQueries';
import { SearchField } from '../form/SearchField';
import { useSearchText } from '../form/useSearchText';
import { CalculationRow } from '../tools/CalculationRow';
import { TOOL_CATALOG } from '../tools/toolCatalog';
import { Dialog } from '../ui/Dialog';
import { PagedQueryList } from '../ui/PagedQueryList';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';

interface CalculationPickerProps {
  onPick: (calculation: CalculationListItem) => void;
  onClose: () => void;
}

/** Offers the saved calculations that have a price in the surrounding formatter's currency. */
export function CalculationPicker({ onPick, onClose }: CalculationPickerProps): ReactNode {
  const { currency } = useFormatter();
  const { searchText, typedText, changeTypedText } = useSearchText();
  const query = usePricedCalculations(currency, searchText);
  return (
    <Dialog title="Add a saved calculation" hasList onClose={onClose}>
      <SearchField
        label="Search by title, size or customer"
        placeholder="Title, size or customer"
        text={typedText}
        onChangeText={changeTypedText}
      />
      <Text size="caption" color="textMuted">
        Prices are as saved. For today’s paper rates, open the calculation and tap Add to Quote.
      </Text>
      <PagedQueryList
        query={query}
        subject="your calculations"
        emptyState={{
          icon: Calculator,
          title: searchText ? 'No matching calculations' : 'No priced calculations',
          message: `Calculations saved with a price in ${currency} are listed here.`,
        }}
        renderRecord={(calculation) => (
          <CalculationRow
            testID="row-calculation"
            icon={TOOL_CATALOG[calculation.tool].icon}
            calculation={calculation}
            onPress={() => onPick(calculation)}
          />
        )}
      />
    </Dialog>
  );
}
