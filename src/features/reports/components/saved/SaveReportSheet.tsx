import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { Switch } from '@/shared/components/Switch';
import { TextField } from '@/shared/components/TextField';
import { savedReportInputSchema, type SavedReport } from '@watthall/core/reports/schemas';

import { useReportText } from '../../hooks/useReportText';
import { useSaveReport } from '../../hooks/useSavedReports';
import { findPreset, type ReportSettings } from '../../services/reportSettings';

interface SaveReportSheetProps {
  settings: ReportSettings;
  /** Saving under the name of one of these replaces it. */
  savedReports: SavedReport[];
  today: string;
  onClose: () => void;
}

export function SaveReportSheet({ settings, savedReports, today, onClose }: SaveReportSheetProps) {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useReportText();
  const { mutateAsync: saveReport } = useSaveReport();
  const { range, metrics, ...otherSettings } = settings;
  const preset = findPreset(range, today);
  const findByName = (name: string) => savedReports.find((report) => report.name === name.trim());

  const form = useForm({
    schema: savedReportInputSchema,
    initialValues: { name: '', isRelative: false },
    toInput: ({ name, isRelative }) => ({
      ...otherSettings,
      ...range,
      name,
      metrics: settings.kind === 'custom' ? metrics : undefined,
      preset: isRelative ? preset : null,
    }),
    onSubmit: (input) => saveReport({ id: findByName(input.name)?.id, input }),
    onSuccess: onClose,
  });
  const isReplacing = findByName(form.values.name) !== undefined && !form.isSubmitting;

  return (
    <FormSheet
      size="small"
      title={t('saved.saveCurrent')}
      submitLabel={isReplacing ? t('saved.replace') : undefined}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('saved.name')}
        hint={isReplacing ? t('saved.replaceHint') : undefined}
        {...form.getFieldProps('name')}
      />
      {preset && (
        <Switch
          label={t('saved.relativePeriod', { preset: t(`period.presets.${preset}`) })}
          hint={t('saved.relativePeriodHint', { period: formatPeriod(range) })}
          {...form.getFieldProps('isRelative')}
        />
      )}
    </FormSheet>
  );
}
