import { useIsFocused } from '@react-navigation/native';

import { useRouteParam } from '@/shared/hooks/useRouteParam';

/** The partner pack dialog is open while the route has `?export=pack`, so screens can link to it. */
export function usePartnerPackRoute() {
  const [exportKind, setExportKind] = useRouteParam('export');
  const isFocused = useIsFocused();

  return {
    isPackOpen: exportKind === 'pack' && isFocused,
    openPack: () => setExportKind('pack'),
    closePack: () => setExportKind(null),
  };
}
