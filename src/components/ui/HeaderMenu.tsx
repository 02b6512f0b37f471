import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

export interface MenuItem {
  /** Forms the test id `action-<name>`. */
  name: string;
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function HeaderMenu({ title, items }: { title: string; items: readonly MenuItem[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="More actions"
        testID="action-openMenu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <View>
            {items.map((item) => (
              <ListRow
                key={item.name}
                testID={`action-${item.name}`}
                title={item.label}
                icon={item.icon}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
