import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';

interface ReadoutProps {
  value: string | number;
  unit?: string;
  badge?: ReactNode;
}

/** The main value of a device or group, marked with its time when it is not live. */
export function Readout({ value, unit, badge }: ReadoutProps) {
  const { t } = useTranslation('commands');
  const { formatTime } = useFormatters();
  const { isStale, localTime } = useLive();
  return (
    <Row style={styles.row}>
      <Text variant="display" muted={isStale} testID="readout">
        {value}
        {unit ? <Text variant="label" muted>{` ${unit}`}</Text> : null}
      </Text>
      <Row role="status" aria-live="polite" style={styles.badges}>
        {badge}
        {isStale && (
          <Badge icon="time-outline" label={t('notLive', { time: formatTime(localTime) })} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  // The space is reserved, so that a badge does not move the controls below it.
  badges: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minHeight: 26 },
});
