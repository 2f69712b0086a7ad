import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { SectionHeader } from './SectionHeader';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Unlike the actions of a `SectionHeader`, the close button never wraps below the title. */
export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <SectionHeader title={title} subtitle={subtitle} />
      </View>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
