import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Replaces a screen of the root stack with a location above the main tabs. The router's
 * `<Redirect withAnchor>` builds the same stack, but leaves `?initial=false` in the URL.
 */
export function LocationRedirect({ id }: { id: string }) {
  const navigation = useNavigation();
  useEffect(() => {
    const routes = [{ name: '(tabs)' }, { name: 'locations/[id]', params: { id } }];
    navigation.dispatch(
      CommonActions.reset({ index: 0, routes: [{ name: '(main)', state: { index: 1, routes } }] }),
    );
  }, [navigation, id]);
  return null;
}
