import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { memo, type ReactNode } from 'react';
import { getCalculationTitle } from '../../store/domain/calculation';
import type { Formatter } from '../../store/domain/format';
import type { HistoryRecord } from '../../store/domain/history';
import { openTool, TOOL_CATALOG } from '../tools/toolCatalog';
import type { RowContentProps } from '../ui/ListRow';
import { showSnackbar } from '../ui/Snackbar';
import { useFormatter } from '../ui/formatterContext';
import { SwipeableRow } from './SwipeableRow';

export interface DeleteRequest {
  record: HistoryRecord;
  title: string;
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

function openRecord({ id, content }: HistoryRecord): void {
  if (!content) showSnackbar('This record cannot be opened. It has been kept as it is.');
  else openTool(content.tool, id);
}

/** Shows the stored figures in the record's own currency; nothing is recalculated. */
export const RecordRow = memo(function RecordRow({ record, onRequestDelete }: RecordRowProps): ReactNode {
  const content = describeRecord(record, useFormatter(record.content?.currency));
  return (
    <SwipeableRow
      {...content}
      onOpen={() => openRecord(record)}
      onRequestDelete={() => onRequestDelete({ record, title: content.title })}
    />
  );
});
