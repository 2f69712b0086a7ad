import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveContext } from '@/features/live/hooks/useLive';
import { useLivePolling } from '@/features/live/hooks/useLivePolling';
import { getErrorKind } from '@/lib/api/requestError';
import { Page } from '@/shared/components/Page';
import { ErrorState, LoadingState } from '@/shared/components/QueryBoundary';

import { CurrentLocationContext } from '../hooks/useCurrentLocation';
import { useLocation } from '../hooks/useLocations';
import { closeLocation } from '../services/locationRoutes';

/** Loads the location and polls its live data, and renders `children` once both are available. */
export function LocationProvider({
  locationId,
  children,
}: {
  locationId: string;
  children: ReactNode;
}) {
  const { t } = useTranslation('locations');
  const {
    data: location,
    error: locationError,
    refetch: refetchLocation,
  } = useLocation(locationId);
  const { live, error: liveError, refetch: refetchLive } = useLivePolling(locationId);
  const error = liveError ?? locationError;

  if (!location || !live || getErrorKind(error) === 'notFound') {
    return (
      <Page title={location?.name ?? t('header.fallbackTitle')} onBack={closeLocation}>
        {error ? (
          <ErrorState
            error={error}
            onRetry={() => Promise.all([refetchLocation(), refetchLive()])}
          />
        ) : (
          <LoadingState />
        )}
      </Page>
    );
  }
  return (
    <CurrentLocationContext value={location}>
      <LiveContext value={live}>{children}</LiveContext>
    </CurrentLocationContext>
  );
}
