import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQuotationList } from '../../store/queries/quotationQueries';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PagedQueryList } from '../ui/PagedQueryList';
import { Screen } from '../ui/Screen';
import { createStylesHook } from '../ui/theme';
import { centeredColumn, spacing } from '../ui/tokens';
import { QuotationRow } from './QuotationRow';
import { NEW_QUOTATION_ID, openEditor } from './quotationRoutes';

function openNewQuotation(): void {
  openEditor(NEW_QUOTATION_ID);
}

export function QuotesScreen(): ReactNode {
  const styles = useStyles();
  const query = useQuotationList();
  const addButton = (
    <IconButton
      icon={Plus}
      label="New quotation"
      color="onPrimary"
      testID="action-newQuotation"
      style={styles.addButton}
      onPress={openNewQuotation}
    />
  );
  const list = (
    <PagedQueryList
      query={query}
      subject="your quotations"
      renderRecord={(quotation) => <QuotationRow quotation={quotation} onOpen={openEditor} />}
      emptyState={{
        icon: FileText,
        title: 'No quotations yet',
        message: 'Price a box and tap Add to Quote, or type one from scratch.',
        children: (
          <Button
            label="Start a quotation"
            variant="primary"
            testID="action-startQuotation"
            onPress={openNewQuotation}
          />
        ),
      }}
    />
  );
  return (
    <Screen title="Quotes" isTab headerActions={addButton}>
      <View style={styles.content}>
        {query.data?.length ? <Card style={styles.card}>{list}</Card> : list}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: { backgroundColor: colors.primary },
  content: { ...centeredColumn, flex: 1, padding: spacing.lg, paddingTop: spacing.xs },
  card: { flex: 1, paddingVertical: 0 },
}));
