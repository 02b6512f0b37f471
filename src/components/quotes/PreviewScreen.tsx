import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPageWidthPx } from '../../store/domain/pdfDocument';
import { useQuotationDocument } from '../../store/queries/quotationDocumentQueries';
import { useServices } from '../../store/services/services';
import { ActionBar, BarButton } from '../ui/ActionBar';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { Screen } from '../ui/Screen';
import { usePdfActions } from './usePdfActions';

const TITLE = 'PDF preview';

export function PreviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { DocumentPreview } = useServices();
  const query = useQuotationDocument(id);
  const { runAction, isRunning, failureNotice } = usePdfActions(id);

  if (typeof query.data !== 'object') {
    return <RecordFallbackScreen title={TITLE} subject="the preview" query={query} reason={query.data} />;
  }
  const footer = (
    <>
      {failureNotice}
      <ActionBar>
        <BarButton
          label="Print"
          testID="action-print"
          disabled={isRunning}
          onPress={() => runAction('printPdf')}
        />
        <BarButton
          label="Save PDF"
          testID="action-savePdf"
          disabled={isRunning}
          onPress={() => runAction('savePdf')}
        />
        <BarButton
          label="Share"
          icon={Share2}
          variant="primary"
          testID="action-share"
          disabled={isRunning}
          onPress={() => runAction('sharePdf')}
        />
      </ActionBar>
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <View style={[styles.page, { maxWidth: getPageWidthPx(query.data.pageSize) }]}>
        <DocumentPreview document={query.data} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, width: '100%', alignSelf: 'center' } });
