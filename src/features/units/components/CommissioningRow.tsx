import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldErrors } from '@/lib/forms/fieldErrors';
import { spacing, useTheme } from '@/lib/theme';
import { NumberField } from '@/shared/components/NumberField';
import { OptionRow } from '@/shared/components/OptionRow';
import { Row } from '@/shared/components/Row';
import { Select } from '@/shared/components/Select';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useLayout } from '@/shared/hooks/useLayout';
import type { DiscoveredUnit } from '@watthall/core/controllers/schemas';
import { DEVICE_TYPES, isSwitchable, supportsLevel } from '@watthall/core/devices/types';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { useUnitText } from '../hooks/useUnitText';
import type { UnitDraft } from '../services/commissioningForm';
import { getUnitType } from '../unitTypes';
import { CountsInTotalField } from './CountsInTotalField';

/** The types that the hardware can serve as: a relay can switch a light, but cannot dim it. */
function listPossibleTypes(unit: DiscoveredUnit): UnitType[] {
  if (unit.type === null || !isSwitchable(unit.type)) return [getUnitType(unit)];
  return supportsLevel(unit.type) ? DEVICE_TYPES.filter(isSwitchable) : ['light', 'relay'];
}

/** The column titles that replace the fields' labels on wide screens. */
export function CommissioningHeader() {
  const { t } = useTranslation('units');
  return (
    <View aria-hidden style={styles.wideRow}>
      <Text variant="caption" style={styles.hardware}>
        {t('zigbee.discovered')}
      </Text>
      <Row style={styles.wideSettings}>
        <Text variant="caption" style={styles.name}>
          {t('fields.name')}
        </Text>
        <Text variant="caption" style={styles.type}>
          {t('fields.type')}
        </Text>
        <Text variant="caption" style={styles.channel}>
          {t('fields.channel')}
        </Text>
      </Row>
    </View>
  );
}

interface CommissioningRowProps {
  draft: UnitDraft;
  /** The errors of the whole commissioning form. */
  errors: FieldErrors;
  onChange: (changes: Partial<UnitDraft>) => void;
}

export function CommissioningRow({ draft, errors, onChange }: CommissioningRowProps) {
  const { t } = useTranslation('units');
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { formatUnitType } = useUnitText();
  const { discoveredUnit, index, isSelected } = draft;
  const types = listPossibleTypes(discoveredUnit);
  const getError = (name: keyof UnitDraft) => errors[`${index}.unit.${name}`];

  return (
    <View
      role="group"
      aria-label={discoveredUnit.name}
      style={[styles.row, isWide && styles.wideRow, { borderTopColor: colors.divider }]}
    >
      <View style={isWide && styles.hardware}>
        <View style={styles.checkbox}>
          <OptionRow
            role="checkbox"
            option={{
              value: index,
              label: discoveredUnit.name,
              description: discoveredUnit.model ?? undefined,
            }}
            selected={isSelected}
            onPress={() => onChange({ isSelected: !isSelected })}
          />
        </View>
      </View>
      {isSelected && (
        <View style={[styles.settings, isWide && styles.wideSettings]}>
          <Row style={styles.fields}>
            <TextField
              label={t('fields.name')}
              hideLabel={isWide}
              value={draft.name}
              error={getError('name')}
              onChange={(name) => onChange({ name })}
              style={styles.name}
            />
            <Select
              label={t('fields.type')}
              hideLabel={isWide}
              options={types.map((value) => ({ value, label: formatUnitType(value) }))}
              value={draft.type}
              disabled={types.length === 1}
              onChange={(type) => onChange({ type })}
              style={styles.type}
            />
            <NumberField
              integer
              label={t('fields.channel')}
              hideLabel={isWide}
              value={draft.channel}
              error={getError('channel')}
              onChange={(channel) => onChange({ channel })}
              style={styles.channel}
            />
          </Row>
          {draft.type === 'meter' && (
            <CountsInTotalField
              label={t('meter.counts')}
              value={draft.countsInTotal}
              error={getError('countsInTotal')}
              onChange={(countsInTotal) => onChange({ countsInTotal })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderTopWidth: 1 },
  wideRow: { flexDirection: 'row', gap: spacing.sm },
  hardware: { width: '32%' },
  // Cancels the padding of `OptionRow`, to align the checkbox with the fields.
  checkbox: { marginLeft: -spacing.md },
  settings: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  wideSettings: { flex: 1 },
  fields: { alignItems: 'flex-start' },
  name: { flexGrow: 8, flexBasis: 220 },
  type: { flexGrow: 1, flexBasis: 180 },
  channel: { width: 96 },
});
