import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled`. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  // Resubscribing on each render would give this handler precedence over a dialog opened later.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
