import { useTranslation } from 'react-i18next';

import { ControllerBadge } from '@/features/live/components/ControllerBadge';
import { LiveBanners } from '@/features/live/components/LiveBanners';
import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Page, type PageProps } from '@/shared/components/Page';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { getLocality } from '../services/address';
import { closeLocation } from '../services/locationRoutes';

const NO_BREAK_SPACE = '\u00a0';

/** The page of every `locations/[id]` screen: its header, controller badge and status banners. */
export function LocationPage({
  onBack = closeLocation,
  ...pageProps
}: Pick<PageProps, 'actions' | 'scroll' | 'onBack' | 'children'>) {
  const { t } = useTranslation('locations');
  const { formatTime, formatNearbyTime } = useFormatters();
  const location = useCurrentLocation();
  const { localTime, isOpen, openChangesAt } = useLive();
  const isOffline = useIsOffline();

  const openingStatus = openChangesAt
    ? t(isOpen ? 'header.openUntil' : 'header.closedUntil', {
        time: formatNearbyTime(openChangesAt, localTime),
      })
    : t(isOpen ? 'header.open' : 'header.closed');
  const subtitleParts = [
    getLocality(location.address),
    t('header.localTime', { time: formatTime(localTime) }),
    openingStatus.replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <Page
      {...pageProps}
      title={location.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onBack={onBack}
      updatedAt={localTime}
      badges={!isOffline && <ControllerBadge />}
      banners={!isOffline && <LiveBanners />}
    />
  );
}
