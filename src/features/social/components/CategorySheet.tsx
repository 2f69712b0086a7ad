import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useForm } from '@/lib/forms/useForm';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { FormSheet } from '@/shared/components/FormSheet';
import { Row } from '@/shared/components/Row';
import { isSocialField, type SocialCategory } from '@watthall/core/social/catalogue';
import {
  socialYearInputSchema,
  type SocialEntry,
  type SocialRecord,
} from '@watthall/core/social/schemas';
import { getCategoryVersion } from '@watthall/core/social/versions';

import { useSaveSocialYear } from '../hooks/useSocialRecords';
import { getEntryValues, hasValue, type EntryValues } from '../services/categoryForm';
import { CatalogueField } from './CatalogueField';
import { CustomIndicatorFields } from './CustomIndicatorFields';

export interface CategoryData {
  category: SocialCategory;
  year: number;
  /** The entries of all categories, for `year` and for the year before. */
  entries: SocialRecord[];
  previousEntries: SocialRecord[];
}

export function CategorySheet({
  category,
  year,
  entries,
  previousEntries,
  onClose,
}: CategoryData & { onClose: () => void }) {
  const { t } = useTranslation('social');
  const saving = useSaveSocialYear(useCurrentLocation().id);
  // Saving sends the version at opening, so that a refetch cannot hide someone else's edit.
  const [openedEntries] = useState(entries);
  // The whole year is validated, since the number of employees limits counts in other categories.
  const otherEntries = entries.filter((entry) => entry.category !== category);
  const form = useForm({
    schema: socialYearInputSchema,
    initialValues: { rows: getEntryValues(category, openedEntries, previousEntries) },
    toInput: (values) => ({
      year,
      records: [
        ...otherEntries,
        ...values.rows.filter(hasValue).map((row) => ({ ...row, category })),
      ],
    }),
    onSubmit: ({ records }) =>
      saving.mutateAsync({
        input: { year, category, records: records.slice(otherEntries.length) },
        version: getCategoryVersion(openedEntries, category),
      }),
    onSuccess: onClose,
  });
  const { rows } = form.values;
  const [otherCategoryError] = otherEntries.flatMap(({ indicator }, index) => {
    const error = form.errors[`records.${index}.value`];
    return error && isSocialField(indicator) ? [`${t(`fields.${indicator}`)}: ${error}`] : [];
  });

  function getRowError(row: EntryValues, key: keyof SocialEntry): string | undefined {
    const index = rows.filter(hasValue).indexOf(row);
    return index < 0 ? undefined : form.errors[`records.${otherEntries.length + index}.${key}`];
  }

  /** A custom name that equals a field of another category fails that field's category check. */
  function getNameError(row: EntryValues): string | undefined {
    return getRowError(row, 'category')
      ? t('problems.reservedIndicator')
      : getRowError(row, 'indicator');
  }

  function updateRow(target: EntryValues, changes: Partial<EntryValues>) {
    form.setValues({ rows: rows.map((row) => (row === target ? { ...row, ...changes } : row)) });
  }

  return (
    <FormSheet
      title={`${t(`categories.${category}`)} ${year}`}
      subtitle={t('blankHint')}
      form={{ ...form, formError: otherCategoryError ?? form.errors.records ?? form.formError }}
      onClose={onClose}
    >
      <Columns minColumnWidth={200}>
        {rows.map(
          (row) =>
            !row.isCustom &&
            isSocialField(row.indicator) && (
              <CatalogueField
                key={row.indicator}
                field={row.indicator}
                value={row.value}
                previousValue={
                  previousEntries.find((entry) => entry.indicator === row.indicator)?.value
                }
                error={getRowError(row, 'value')}
                onChange={(value) => updateRow(row, { value })}
              />
            ),
        )}
      </Columns>
      {rows.map(
        (row, index) =>
          row.isCustom && (
            <CustomIndicatorFields
              key={index}
              values={row}
              nameError={getNameError(row)}
              valueError={getRowError(row, 'value')}
              onChange={(changes) => updateRow(row, changes)}
              onRemove={() => form.setValues({ rows: rows.filter((other) => other !== row) })}
            />
          ),
      )}
      <Row>
        <Button
          icon="add"
          label={t('custom.add')}
          onPress={() =>
            form.setValues({ rows: [...rows, { indicator: '', isCustom: true, value: null }] })
          }
        />
      </Row>
    </FormSheet>
  );
}
