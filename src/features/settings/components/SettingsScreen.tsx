import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Columns } from '@/shared/components/Columns';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';

import { AccountCard } from './AccountCard';
import { AlertPreferencesCard } from './AlertPreferencesCard';
import { LanguageCard } from './LanguageCard';
import { TimeoutCard } from './TimeoutCard';

const MIN_CARD_WIDTH = 340;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Page title={t('common:tabs.settings')} subtitle={t('subtitle')}>
      <Columns minColumnWidth={MIN_CARD_WIDTH}>
        <AccountCard />
        <LanguageCard />
      </Columns>
      <Columns minColumnWidth={MIN_CARD_WIDTH}>
        <AlertPreferencesCard />
        <TimeoutCard />
      </Columns>
      <Text variant="caption" style={styles.version}>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
