import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';

type ExportParams = { export?: string };

/** The partner pack dialog is open while the route has `?export=pack`, so screens can link to it. */
export function usePartnerPackRoute() {
  const navigation = useNavigation<NavigationProp<Record<string, ExportParams>>>();
  const { params = {} } = useRoute();
  const isRequested = useLocalSearchParams<ExportParams>().export === 'pack';
  const isFocused = useIsFocused();
  const otherParams = Object.fromEntries(
    Object.entries(params).filter(([name]) => name !== 'export'),
  );
  return {
    isPackOpen: isRequested && isFocused,
    openPack: () => navigation.setParams({ export: 'pack' }),
    closePack: () => navigation.replaceParams(otherParams),
  };
}
