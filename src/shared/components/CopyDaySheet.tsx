import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';

import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface CopyDaySheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ sourceWeekday, onCopy, onClose }: CopyDaySheetProps) {
  const { t } = useTranslation();
  const { orderedWeekdays, formatWeekday } = useFormatters();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = orderedWeekdays.filter((weekday) => weekday !== sourceWeekday);

  function toggleWeekday(weekday: number) {
    setTargetWeekdays((current) =>
      current.includes(weekday)
        ? current.filter((other) => other !== weekday)
        : [...current, weekday],
    );
  }

  function copyDay() {
    onCopy(targetWeekdays);
    onClose();
  }

  return (
    <Sheet
      size="small"
      title={t('copyDay.title', { weekday: formatWeekday(sourceWeekday) })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('select.selectAll')} onPress={() => setTargetWeekdays(otherWeekdays)} />
          <Button
            variant="primary"
            label={t('copyDay.submit')}
            disabled={targetWeekdays.length === 0}
            onPress={copyDay}
          />
        </>
      }
    >
      <View>
        {otherWeekdays.map((weekday) => (
          <OptionRow
            key={weekday}
            role="checkbox"
            option={{ value: weekday, label: formatWeekday(weekday) }}
            selected={targetWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </Sheet>
  );
}
