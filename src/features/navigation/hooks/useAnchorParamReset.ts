import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * A deep link to a location copies its `id` to the anchor route below it, whose URL would show it
 * after going back. Call it in that route.
 */
export function useAnchorParamReset(): void {
  const navigation = useNavigation<NavigationProp<Record<string, object>>>();
  const isFocused = useIsFocused();
  const { params = {} } = useRoute();
  const hasLocationId = 'id' in params;
  useEffect(() => {
    if (isFocused && hasLocationId) navigation.replaceParams({});
  }, [navigation, isFocused, hasLocationId]);
}
