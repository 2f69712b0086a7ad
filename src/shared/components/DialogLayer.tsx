import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/shared/hooks/useHardwareBack';

export interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a native modal, since iOS cannot dismiss a dialog and the sheet below it at once. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(onDismiss);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
