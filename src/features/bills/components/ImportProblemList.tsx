import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { translateProblem } from '@/lib/i18n/translateError';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import type { ImportProblem } from '@watthall/core/bills/schemas';

const MAX_VISIBLE_PROBLEMS = 50;

export function ImportProblemList({ problems }: { problems: ImportProblem[] }) {
  const { t } = useTranslation('bills');
  const { formatDate } = useFormatters();
  const hiddenCount = problems.length - MAX_VISIBLE_PROBLEMS;

  function describePosition({ row, column }: ImportProblem): string {
    const position = t('import.rowPosition', { row });
    return column ? `${position} · ${t(`fields.${column}`)}` : position;
  }

  function describeCause({ code, column, message, details }: ImportProblem): string {
    const { from, to } = details;
    const period = from && to ? { from: formatDate(String(from)), to: formatDate(String(to)) } : {};
    const header = column && t(`import.headers.${column}`);
    return translateProblem(code, { ...details, ...period, header }) ?? message;
  }

  return (
    <>
      <Notice tone="danger">{t('import.problemCount', { count: problems.length })}</Notice>
      <View>
        {problems.slice(0, MAX_VISIBLE_PROBLEMS).map((problem, index) => (
          <ListRow
            key={index}
            divider={index > 0}
            title={describePosition(problem)}
            subtitle={describeCause(problem)}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="caption">{t('import.moreProblems', { count: hiddenCount })}</Text>
      )}
    </>
  );
}
