import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { PagedRows } from '@/shared/components/PagedRows';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';
import { METRICS } from '@watthall/core/readings/metrics';
import { REJECTION_REASONS } from '@watthall/core/readings/validation';

import { useChannelFormatter } from '../hooks/useChannelFormatter';

const PAGE_SIZE = 5;

export function RejectionsCard({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation(['controllers', 'measurements']);
  const { formatNumber, formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const formatChannel = useChannelFormatter(controller);
  if (controller.rejections.length === 0) return null;

  function renderRejection(rejection: ControllerDetail['rejections'][number], index: number) {
    const reason = REJECTION_REASONS.find((candidate) => candidate === rejection.reason);
    const metric = METRICS.find((candidate) => candidate === rejection.metric);
    const subtitleParts = [
      rejection.channel !== null && formatChannel(rejection.channel),
      metric ? t(`measurements:metrics.${metric}`) : rejection.metric,
      t('rejections.lastAt', { time: formatNearbyTime(rejection.lastAt, localTime) }),
    ];
    return (
      <ListRow
        key={index}
        icon="remove-circle"
        tone="warning"
        title={reason ? t(`rejections.reasons.${reason}`) : rejection.reason}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        trailing={<Badge label={`${formatNumber(rejection.count)}×`} />}
      />
    );
  }

  return (
    <Card title={t('rejections.title')} subtitle={t('rejections.hint')}>
      <PagedRows items={controller.rejections} pageSize={PAGE_SIZE} renderRow={renderRejection} />
    </Card>
  );
}
