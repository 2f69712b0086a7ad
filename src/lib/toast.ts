import Toast from 'react-native-toast-message';

import type { Tone } from './theme';

interface ActiveToast {
  message: string;
  tone: Tone;
  detail?: string;
  hideAt: number;
}

let activeToast: ActiveToast | null = null;

/** Shows the active toast for its remaining time, also after the sheet that displayed it closed. */
export function displayActiveToast(): void {
  if (!activeToast || activeToast.hideAt <= Date.now()) return;
  const { message, tone, detail, hideAt } = activeToast;
  Toast.show({
    type: 'notice',
    text1: message,
    text2: detail,
    props: { tone },
    visibilityTime: hideAt - Date.now(),
    onHide: () => (activeToast = null),
  });
}

export function showToast(message: string, tone: Tone = 'success', detail?: string): void {
  activeToast = { message, tone, detail, hideAt: Date.now() + (tone === 'success' ? 3000 : 6000) };
  displayActiveToast();
}

export function hideToast(): void {
  activeToast = null;
  Toast.hide();
}
