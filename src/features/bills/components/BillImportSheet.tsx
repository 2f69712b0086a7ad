import { useTranslation } from 'react-i18next';

import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Sheet } from '@/shared/components/Sheet';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { listNewBills } from '@watthall/core/bills/import/planImport';
import { MAX_IMPORT_MEGABYTES, type ImportResult } from '@watthall/core/bills/schemas';

import { useBillImport } from '../hooks/useBillImport';
import { FormatQuestions } from './FormatQuestions';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';

/** Imports bills for any of the organization's locations, so it needs no current location. */
export function BillImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['bills', 'common']);
  const isOffline = useIsOffline();
  const { file, pickFile, format, setFormat, unansweredProblems, preview, submission } =
    useBillImport();
  const bytes = file?.bytes;
  const importableCount =
    preview.data?.problems.length === 0 ? listNewBills(preview.data).length : 0;
  const errorMessage = isOffline
    ? t('common:errors.unreachable')
    : submission.error && translateError(submission.error);

  function handleImported(result: ImportResult) {
    onClose();
    showToast(t('import.done', { count: listNewBills(result).length }));
  }

  return (
    <Sheet
      size={file ? 'large' : 'medium'}
      title={t('import.title')}
      subtitle={file?.name}
      onClose={onClose}
      notice={errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      footer={
        <>
          <Button
            variant={file ? 'secondary' : 'primary'}
            label={t(file ? 'import.chooseAnother' : 'import.choose')}
            disabled={isOffline || submission.isPending}
            onPress={pickFile}
          />
          {bytes && (
            <Button
              variant="primary"
              label={t('import.submit', { count: importableCount })}
              loading={submission.isPending}
              disabled={isOffline || importableCount === 0}
              onPress={() => submission.mutate(bytes, { onSuccess: handleImported })}
            />
          )}
        </>
      }
    >
      {!file && <ImportInstructions />}
      {file && !bytes && (
        <Notice tone="danger">{t('import.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES })}</Notice>
      )}
      {bytes && (
        <>
          <FormatQuestions problems={unansweredProblems} format={format} onChange={setFormat} />
          <QueryBoundary query={preview}>
            {(result) => <ImportPreview result={result} />}
          </QueryBoundary>
        </>
      )}
    </Sheet>
  );
}
