import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { ListCard } from '@/shared/components/ListCard';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { LoadingState, QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { ALERT_KINDS } from '@watthall/core/alerts/schemas';

import { useAlerts, useMarkAlertsRead } from '../hooks/useAlerts';
import { AlertRow } from './AlertRow';

function FilterNotice() {
  const { t } = useTranslation('alerts');
  const enabledKinds = useAccount().data?.preferences.alertKinds ?? ALERT_KINDS;
  if (ALERT_KINDS.every((kind) => enabledKinds.includes(kind))) return null;
  return (
    <Notice action={{ label: t('changeFilter'), onPress: () => router.navigate('/settings') }}>
      {t('filtered')}
    </Notice>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const isOffline = useIsOffline();
  const alertsQuery = useAlerts();
  const markRead = useMarkAlertsRead();
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = alertsQuery;
  const newestAlert = data?.alerts[0];

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  return (
    <Page
      scroll={false}
      title={t('common:tabs.alerts')}
      subtitle={
        data && t(data.unreadCount > 0 ? 'unreadCount' : 'noneUnread', { count: data.unreadCount })
      }
      banners={<FilterNotice />}
      actions={
        newestAlert?.unread && (
          <HeaderAction
            variant="surface"
            icon="checkmark-done"
            label={t('markAllRead')}
            loading={markRead.isPending}
            disabled={isOffline}
            onPress={() => markRead.mutate(newestAlert.id)}
          />
        )
      }
    >
      <QueryBoundary query={alertsQuery}>
        {({ alerts }) => (
          <ListCard
            testID="alert-list"
            data={alerts}
            keyExtractor={(alert) => String(alert.id)}
            renderItem={({ item, index }) => <AlertRow alert={item} divider={index > 0} />}
            toolbar={alerts.length > 0 && <Text variant="caption">{t('localTimes')}</Text>}
            onEndReached={loadNextPage}
            ListFooterComponent={isFetchingNextPage ? <LoadingState /> : null}
            ListEmptyComponent={
              <EmptyState icon="notifications" title={t('empty')} message={t('emptyHint')} />
            }
          />
        )}
      </QueryBoundary>
    </Page>
  );
}
