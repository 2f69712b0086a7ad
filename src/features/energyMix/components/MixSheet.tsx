import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useFormatters } from '@/lib/format/useFormatters';
import { useForm } from '@/lib/forms/useForm';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/components/DateField';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice, TONE_ICONS } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { SegmentsField } from '@/shared/components/SegmentsField';
import { isCompleteShareTotal } from '@watthall/core/energyMix/mixes';
import { MAX_SOURCES_PER_MIX, type EnergyMix } from '@watthall/core/energyMix/schemas';

import { useSaveEnergyMix } from '../hooks/useEnergyMixes';
import {
  createMixFormSchema,
  createNextSource,
  getMixValues,
  SAVE_MODES,
  sumEnteredShares,
  usesEstimatedFactor,
  type SourceValues,
} from '../services/mixForm';
import { SourceFields } from './SourceFields';

interface MixSheetProps {
  /** The mix to correct or to start from. Undefined for a location's first mix. */
  mix: EnergyMix | undefined;
  storedMixes: EnergyMix[];
  today: string;
  onClose: () => void;
}

export function MixSheet({ mix, storedMixes, today, onClose }: MixSheetProps) {
  const { t } = useTranslation('energyMix');
  const { formatDate, formatNumber } = useFormatters();
  const saving = useSaveEnergyMix(useCurrentLocation().id);
  const form = useForm({
    schema: createMixFormSchema(storedMixes),
    initialValues: getMixValues(mix, today),
    toInput: (values) => ({
      mode: values.mode,
      validFrom: values.mode === 'correct' ? mix?.validFrom : values.validFrom,
      // The note is what marks a suggested factor as an estimate in reports and exports.
      sources: values.sources.map((source) => ({
        ...source,
        note: source.note.trim() || (usesEstimatedFactor(source) ? t('estimateNote') : undefined),
      })),
    }),
    onSubmit: ({ mode, ...input }) =>
      saving.mutateAsync({ input, version: mix && mode === 'correct' ? mix.version : 0 }),
    onSuccess: onClose,
  });
  const { mode, sources } = form.values;
  const totalPct = sumEnteredShares(sources);
  const totalTone = isCompleteShareTotal(totalPct) ? 'success' : 'danger';
  const modeError = form.errors.mode && t('modeRequired');

  function updateSource(targetIndex: number, changes: Partial<SourceValues>) {
    form.setValues({
      sources: sources.map((source, index) =>
        index === targetIndex ? { ...source, ...changes } : source,
      ),
    });
  }

  function removeSource(targetIndex: number) {
    form.setValues({ sources: sources.filter((_source, index) => index !== targetIndex) });
  }

  return (
    <FormSheet
      title={t(mix ? 'change' : 'add')}
      subtitle={mix && t('validFrom', { date: formatDate(mix.validFrom) })}
      form={{ ...form, formError: form.errors.sources ?? modeError ?? form.formError }}
      onClose={onClose}
      footer={
        <View aria-live="polite" style={styles.total}>
          <Badge
            tone={totalTone}
            icon={TONE_ICONS[totalTone]}
            label={t('shareTotal', { total: formatNumber(totalPct) })}
          />
        </View>
      }
    >
      {mix && (
        <SegmentsField
          label={t('modeQuestion')}
          hint={mode ? t(`modeHints.${mode}`) : undefined}
          error={form.errors.mode}
          options={SAVE_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={(newMode) => form.setValues({ mode: newMode })}
        />
      )}
      {mode === 'startNew' && (
        <DateField
          label={t('fields.validFrom')}
          hint={mix ? undefined : t('firstMixHint')}
          {...form.getFieldProps('validFrom')}
        />
      )}
      <Notice>{t('sharesExplanation')}</Notice>
      {sources.map((source, index) => (
        <SourceFields
          key={index}
          index={index}
          source={source}
          errors={form.errors}
          onChange={(changes) => updateSource(index, changes)}
          onRemove={sources.length > 1 ? () => removeSource(index) : undefined}
        />
      ))}
      {sources.length < MAX_SOURCES_PER_MIX && (
        <Row>
          <Button
            icon="add"
            label={t('addSource')}
            onPress={() => form.setValues({ sources: [...sources, createNextSource(sources)] })}
          />
        </Row>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  total: { marginRight: 'auto' },
});
