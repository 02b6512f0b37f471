import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * A layer above the whole app. On iOS it is a plain view: `Modal` is a view controller there, and UIKit cannot present
 * the next dialog, the share sheet or the photo picker while it is dismissing one.
 */
export function ModalWindow({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>): ReactNode {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {/* Claiming the responder keeps touches from bubbling to the component that renders the dialog. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onAccessibilityEscape={onClose}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
