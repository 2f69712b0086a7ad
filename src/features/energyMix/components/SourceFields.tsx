import { useTranslation } from 'react-i18next';

import type { FieldErrors } from '@/lib/forms/fieldErrors';
import { Badge } from '@/shared/components/Badge';
import { Columns } from '@/shared/components/Columns';
import { FieldGroup } from '@/shared/components/FieldGroup';
import { NumberField } from '@/shared/components/NumberField';
import { Select } from '@/shared/components/Select';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { ENERGY_SOURCE_KINDS } from '@watthall/core/energyMix/sources';

import { createSourceValues, usesEstimatedFactor, type SourceValues } from '../services/mixForm';
import { SOURCE_APPEARANCE } from '../sourceAppearance';

interface SourceFieldsProps {
  index: number;
  source: SourceValues;
  errors: FieldErrors;
  onChange: (changes: Partial<SourceValues>) => void;
  /** Undefined for the only source. */
  onRemove: (() => void) | undefined;
}

export function SourceFields({ index, source, errors, onChange, onRemove }: SourceFieldsProps) {
  const { t } = useTranslation('energyMix');
  const kindOptions = ENERGY_SOURCE_KINDS.map((kind) => ({
    value: kind,
    label: t(`kinds.${kind}`),
    icon: SOURCE_APPEARANCE[kind].icon,
  }));

  return (
    <FieldGroup
      name={t(`kinds.${source.kind}`)}
      onRemove={onRemove}
      header={
        <>
          <Select
            hideLabel
            label={t('fields.kind')}
            options={kindOptions}
            value={source.kind}
            onChange={(kind) =>
              onChange({ ...createSourceValues(kind, source.sharePct), note: source.note })
            }
          />
          {usesEstimatedFactor(source) && <Badge tone="warning" label={t('estimate')} />}
        </>
      }
    >
      <Columns>
        <NumberField
          grouping={false}
          label={t('fields.share')}
          unit="%"
          value={source.sharePct}
          error={errors[`sources.${index}.sharePct`]}
          onChange={(sharePct) => onChange({ sharePct })}
        />
        <NumberField
          grouping={false}
          label={t('fields.factor')}
          unit="kg/kWh"
          value={source.kgCO2PerKWh}
          error={errors[`sources.${index}.kgCO2PerKWh`]}
          onChange={(kgCO2PerKWh) => onChange({ kgCO2PerKWh })}
        />
      </Columns>
      <Text variant="caption">{t(`factorHints.${source.kind}`)}</Text>
      <TextField
        label={t('fields.note')}
        placeholder={t(usesEstimatedFactor(source) ? 'estimateNote' : 'notePlaceholder')}
        value={source.note}
        error={errors[`sources.${index}.note`]}
        onChange={(note) => onChange({ note })}
      />
    </FieldGroup>
  );
}
