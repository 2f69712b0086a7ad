import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { AutomationPage } from '@/features/automation/components/AutomationPage';

import { useSchedules } from '../hooks/useSchedules';
import { ScheduleEditor } from './ScheduleEditor';
import { ScheduleList } from './ScheduleList';
import { ScheduleView } from './ScheduleView';

export function SchedulesScreen() {
  const { t } = useTranslation('schedules');
  const { canOperate } = usePermissions();
  const query = useSchedules({ isPolling: useIsFocused() });
  const Detail = canOperate ? ScheduleEditor : ScheduleView;
  return (
    <AutomationPage
      query={query}
      addLabel={t('add')}
      emptyState={{ icon: 'calendar', title: t('empty.title'), message: t('empty.message') }}
      listWidth={330}
      newRecordEditor={<ScheduleEditor />}
      renderList={(schedules, highlightedId) => (
        <ScheduleList schedules={schedules} highlightedId={highlightedId} />
      )}
      renderDetail={(schedule) => <Detail key={schedule.id} schedule={schedule} />}
    />
  );
}
