import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactNode } from 'react';
import { getCalculationTitle } from '../../store/domain/calculation';
import type { Formatter } from '../../store/domain/format';
import type { HistoryRecord } from '../../store/domain/history';
import { QUOTATION_STATUS_LABELS } from '../../store/domain/quotation';
import { openEditor } from '../quotes/quotationRoutes';
import { openTool, TOOL_CATALOG } from '../tools/toolCatalog';
import type { RowContentProps } from '../ui/ListRow';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';
import { SwipeableRow } from './SwipeableRow';

export interface DeleteRequest {
  record: HistoryRecord;
  subject: string;
}

interface RecordRowProps {
  record: HistoryRecord;
  onRequestDelete: (request: DeleteRequest) => void;
}

function describeRecord({ kind, content }: HistoryRecord, formatter: Formatter): RowContentProps {
  if (!content) {
    return {
      icon: FileExclamationPoint,
      title: 'Unreadable record',
      detail: `This ${kind} is damaged, or is from a newer version of Flutewise`,
    };
  }
  if (kind === 'quotation') {
    return {
      icon: FileText,
      title: content.clientName,
      detail: [content.number, content.poNumber].filter(Boolean).join(' · '),
      value: formatter.formatFigure({ kind: 'amount', value: content.total }),
      valueCaption: QUOTATION_STATUS_LABELS[content.status],
    };
  }
  const { icon, title: toolTitle } = TOOL_CATALOG[content.tool];
  const { detail, headline } = content.summary;
  return {
    icon,
    title: getCalculationTitle(content, formatter.numberFormat),
    detail: [toolTitle, content.customer, formatter.localizeText(detail)].filter(Boolean).join(' · '),
    value: formatter.formatFigure(headline),
    valueCaption: formatter.localizeText(headline.caption),
  };
}

function openRecord({ kind, id, content }: HistoryRecord): void {
  if (!content) showSnackbar('This record cannot be opened. It has been kept as it is.');
  else if (kind === 'quotation') openEditor(id);
  else openTool(content.tool, id);
}

/** Names the record after "Delete". A quotation goes by its number, because a client can have many. */
function getDeleteSubject({ kind, content }: HistoryRecord, rowTitle: string): string {
  if (!content) return 'this unreadable record';
  return kind === 'quotation' ? `quotation ${content.number}` : rowTitle;
}

/** Shows the stored figures in the record's own currency; nothing is recalculated. */
export const RecordRow = memo(function RecordRow({ record, onRequestDelete }: RecordRowProps): ReactNode {
  const content = describeRecord(record, useFormatter(record.content?.currency));
  const subject = getDeleteSubject(record, content.title);
  return (
    <SwipeableRow
      {...content}
      deleteLabel={`Delete ${subject}`}
      onOpen={() => openRecord(record)}
      onRequestDelete={() => onRequestDelete({ record, subject })}
    />
  );
});
