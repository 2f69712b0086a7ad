import { Platform, type ViewStyle } from 'react-native';

/** Hides a view but keeps its layout. Under `display: 'none'`, a FlashList renders every row. */
export const invisibleStyle: ViewStyle = {
  opacity: 0,
  pointerEvents: 'none',
  ...Platform.select({ web: { visibility: 'hidden' } }),
};
