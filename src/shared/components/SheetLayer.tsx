import { createContext, useContext } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { DialogLayerProps } from './DialogLayer';

const IsInSheetContext = createContext(false);

/** Presents a sheet above the screen, or above the sheet that contains it. */
export function SheetLayer({ label, onDismiss, children }: DialogLayerProps) {
  const isNested = useContext(IsInSheetContext);
  const isIos = Platform.OS === 'ios';

  // When two modals unmount at once, as at a sign-out, iOS dismisses only the inner one.
  if (isIos && isNested) return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS does not present a modal while the previous one is still fading out.
      animationType={isIos ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </Modal>
  );
}
