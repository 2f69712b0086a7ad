import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TargetPicker } from '@/features/groups/components/TargetPicker';
import type { Form } from '@/lib/forms/useForm';
import { spacing } from '@/lib/theme';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { Row } from '@/shared/components/Row';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import type { ScheduleDraft } from '@watthall/core/schedules/draft';

const MIN_COLUMN_WIDTH = 260;

interface FieldsProps {
  form: Form<ScheduleDraft>;
  disabled: boolean;
}

export function NameAndTargetFields({ form, disabled }: FieldsProps) {
  const { t } = useTranslation('automation');
  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      <TextField label={t('name')} disabled={disabled} {...form.getFieldProps('name')} />
      <TargetPicker label={t('targets')} disabled={disabled} {...form.getFieldProps('targetIds')} />
    </Columns>
  );
}

export function OptionFields({ form, disabled, hasSweep }: FieldsProps & { hasSweep: boolean }) {
  const { t } = useTranslation(['schedules', 'automation']);
  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      <View style={styles.column}>
        <Switch
          label={t('options.enabled')}
          hint={t('options.enabledHint')}
          disabled={disabled}
          {...form.getFieldProps('enabled')}
        />
        <Switch
          label={t('options.runsOnClosedDays')}
          hint={t('options.runsOnClosedDaysHint')}
          disabled={disabled}
          {...form.getFieldProps('runsOnClosedDays')}
        />
      </View>
      <View style={styles.column}>
        <Switch
          label={t('options.sweep')}
          hint={t('options.sweepHint')}
          disabled={disabled}
          value={hasSweep}
          onChange={(value) => form.setValues({ hasSweep: value })}
        />
        {hasSweep && (
          <Row style={styles.sweepRow}>
            <Text>{t('options.sweepMin')}</Text>
            <NumberField
              integer
              hideLabel
              label={t('options.sweepMin')}
              unit={t('automation:minutes')}
              disabled={disabled}
              style={styles.sweepField}
              {...form.getFieldProps('sweepMin')}
            />
          </Row>
        )}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  sweepRow: { paddingLeft: 62 },
  sweepField: { width: 148 },
});
