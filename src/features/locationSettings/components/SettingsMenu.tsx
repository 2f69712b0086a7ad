import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { spacing, useTheme, type Tone } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollArea } from '@/shared/components/ScrollArea';

import { useSectionSummaries } from '../hooks/useSectionSummaries';
import { SETTINGS_SECTIONS, type SettingsSection } from '../sections';
import { DeleteLocationSheet } from './DeleteLocationSheet';

const SECTION_APPEARANCE: Record<SettingsSection, { icon: IconName; tone: Tone }> = {
  general: { icon: 'business', tone: 'info' },
  hours: { icon: 'time', tone: 'info' },
  closedDays: { icon: 'moon', tone: 'info' },
  energyMix: { icon: 'flash', tone: 'success' },
  bills: { icon: 'receipt', tone: 'success' },
  social: { icon: 'people', tone: 'success' },
};

interface SettingsMenuProps {
  selectedSection: SettingsSection | null;
  onSelect: (section: SettingsSection) => void;
}

export function SettingsMenu({ selectedSection, onSelect }: SettingsMenuProps) {
  const { t } = useTranslation('locationSettings');
  const { colors } = useTheme();
  const { canAdminister, isOffline } = usePermissions();
  const location = useCurrentLocation();
  const { controllers } = useLive();
  const summaries = useSectionSummaries();
  const [isDeleting, setIsDeleting] = useState(false);
  const chevron = <Icon name="chevron-forward" size={16} color={colors.textMuted} />;

  return (
    <ScrollArea>
      <Card style={styles.card}>
        <View>
          {SETTINGS_SECTIONS.map((section, index) => (
            <ListRow
              key={section}
              {...SECTION_APPEARANCE[section]}
              title={t(`sections.${section}`)}
              subtitle={summaries[section]}
              trailing={chevron}
              divider={index > 0}
              selected={section === selectedSection}
              onPress={() => onSelect(section)}
            />
          ))}
          <ListRow
            icon="hardware-chip"
            title={t('sections.controllers')}
            subtitle={t('summaries.controllers', { count: controllers.length })}
            trailing={chevron}
            onPress={() => openLocation(location.id, 'controllers')}
          />
        </View>
      </Card>
      {canAdminister && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deletion.title')}
          disabled={isOffline}
          onPress={() => guardNavigation(() => setIsDeleting(true))}
        />
      )}
      {isDeleting && <DeleteLocationSheet onClose={() => setIsDeleting(false)} />}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
