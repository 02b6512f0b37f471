import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { LayerValues } from '../../store/domain/board';
import type { Paper } from '../../store/domain/paper';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { PaperDialog } from './PaperDialog';
import { PaperList } from './PaperList';
import { PaperRow } from './PaperRow';

interface PaperPickerProps extends PropsWithChildren {
  /** Forms the test ids `option-<name>-<paper name>`. */
  name: string;
  title: string;
  layer: LayerValues;
  onPick: (paper: Paper) => void;
  onClose: () => void;
}

/** Picks a listed paper for `layer`, or adds one from the layer's figures. `children` stand above the list. */
export function PaperPicker({ name, title, layer, onPick, onClose, children }: PaperPickerProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) {
    return (
      <PaperDialog
        paper={{ name: '', gsm: layer.gsm, burstFactor: '', ratePerKg: layer.ratePerKg }}
        onSaved={onPick}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={title}
      hasList
      onClose={onClose}
      actions={
        <Button label="Add a paper" icon={Plus} testID="action-addPaper" onPress={() => setIsAdding(true)} />
      }
    >
      {children}
      <PaperList
        renderPaper={(paper) => (
          <PaperRow
            paper={paper}
            role="radio"
            aria-checked={paper.id === layer.paperId}
            icon={paper.id === layer.paperId ? Check : undefined}
            testID={`option-${name}-${paper.name}`}
            onPress={() => onPick(paper)}
          />
        )}
      />
    </Dialog>
  );
}
