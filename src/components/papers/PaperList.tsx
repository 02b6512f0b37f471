import Scroll from 'lucide-react-native/icons/scroll';
import type { ReactElement, ReactNode } from 'react';
import type { Paper } from '../../store/domain/paper';
import { usePapers } from '../../store/queries/paperQueries';
import { QueryList } from '../ui/QueryList';

const EMPTY_STATE = {
  icon: Scroll,
  title: 'No papers yet',
  message: 'Add the papers you buy. When a rate changes, change it once and every new price follows.',
};

export function PaperList({ renderPaper }: { renderPaper: (paper: Paper) => ReactElement }): ReactNode {
  return (
    <QueryList
      query={usePapers()}
      subject="your papers"
      emptyState={EMPTY_STATE}
      renderRecord={renderPaper}
    />
  );
}
