import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes parameters that the router copies to the current route, and would show in its URL. */
export function useRouteParamRemoval(names: readonly string[]): void {
  const navigation = useNavigation<NavigationProp<Record<string, object>>>();
  const { params } = useRoute();
  useEffect(() => {
    const entries = Object.entries(params ?? {});
    const keptEntries = entries.filter(([name]) => !names.includes(name));
    if (keptEntries.length < entries.length) {
      navigation.replaceParams(Object.fromEntries(keptEntries));
    }
  }, [navigation, params, names]);
}
