import Toast from 'react-native-toast-message';

import type { Tone } from './theme';

export function showToast(message: string, tone: Tone = 'success', detail?: string): void {
  Toast.show({
    type: 'notice',
    text1: message,
    text2: detail,
    props: { tone },
    visibilityTime: tone === 'success' ? 3000 : 6000,
  });
}

export function hideToast(): void {
  Toast.hide();
}
