import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { LocaleProvider } from '@/features/accounts/components/LocaleProvider';
import { createPaperTheme } from '@/lib/paperTheme';
import { queryClient } from '@/lib/queryClient';
import { useTheme, type Theme } from '@/lib/theme';
import { ConfirmationHost } from '@/shared/components/ConfirmationHost';
import { Icon, type IconName } from '@/shared/components/Icon';
import { PrivacyCover } from '@/shared/components/PrivacyCover';
import { ToastHost } from '@/shared/components/ToastHost';
import { useSessionState } from '@/stores/session';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export function AppProviders({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const userId = useSessionState((state) => state.session?.userId);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LocaleProvider>
            <PaperProvider theme={createPaperTheme(theme)} settings={paperSettings}>
              <ThemeProvider value={createNavigationTheme(theme)}>{children}</ThemeProvider>
              {/* The key closes an open dialog at sign-out. */}
              <ConfirmationHost key={userId} />
              <ToastHost />
            </PaperProvider>
            <PrivacyCover />
            <StatusBar style="auto" />
          </LocaleProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
