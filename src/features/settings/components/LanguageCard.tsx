import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Select } from '@/shared/components/Select';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { listLocaleOptions } from '@/shared/localeOptions';
import { LANGUAGES, type Language } from '@watthall/core/accounts/schemas';

import { usePreferences } from '../hooks/usePreferences';
import { SettingsCard } from './SettingsCard';

/** The option value that stands for a `null` preference. */
const FOLLOW_DEVICE = 'device';
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const SAMPLE_KWH = 12345.6;
const SAMPLE_TIMESTAMP = '2026-12-31T18:30';

export function LanguageCard() {
  const { t } = useTranslation('settings');
  const { locale, formatQuantity, formatDate, formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const { preferences, update } = usePreferences();
  const deviceOption = { value: FOLLOW_DEVICE, label: t('language.followDevice') } as const;
  const sample = [
    formatQuantity(SAMPLE_KWH, 'kWh'),
    formatDate(SAMPLE_TIMESTAMP),
    formatTime(SAMPLE_TIMESTAMP),
  ].join(' · ');

  return (
    <SettingsCard title={t('language.title')} subtitle={t('language.explanation')}>
      <Select
        label={t('language.language')}
        options={[deviceOption, ...LANGUAGE_OPTIONS]}
        value={preferences.language ?? FOLLOW_DEVICE}
        disabled={isOffline}
        onChange={(value) => update.mutate({ language: value === FOLLOW_DEVICE ? null : value })}
      />
      <Select
        label={t('language.locale')}
        hint={t('language.sample', { sample })}
        options={[deviceOption, ...listLocaleOptions(locale)]}
        value={preferences.locale ?? FOLLOW_DEVICE}
        disabled={isOffline}
        onChange={(value) => update.mutate({ locale: value === FOLLOW_DEVICE ? null : value })}
      />
    </SettingsCard>
  );
}
