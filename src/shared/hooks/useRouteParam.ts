import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';

type Params = Record<string, string>;

/** The current route's parameter `name` and its setter. `null` is an absent parameter. */
export function useRouteParam(name: string) {
  const navigation = useNavigation<NavigationProp<Record<string, Params>>>();
  const { params = {} } = useRoute();
  const value = useLocalSearchParams<Params>()[name] || null;

  function setValue(newValue: string | null) {
    if (newValue !== null) return navigation.setParams({ [name]: newValue });
    // `setParams` cannot remove a key, and the router would serialize its `undefined` value.
    const otherEntries = Object.entries(params).filter(([key]) => key !== name);
    navigation.replaceParams(Object.fromEntries(otherEntries));
  }

  return [value, setValue] as const;
}
