import { Modal } from 'react-native';

import type { DialogLayerProps } from './DialogLayer';

/** Browsers have no BackHandler; their modal traps keyboard focus and closes on Escape. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
