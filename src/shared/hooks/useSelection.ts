import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';

import { guardNavigation } from '@/lib/forms/unsavedChanges';

type SelectionParams = { selected?: string };

/** The selected list item, kept in the route parameter `selected` so that screens can link to it. */
export function useSelection() {
  const navigation = useNavigation<NavigationProp<Record<string, SelectionParams>>>();
  const { params = {} } = useRoute();
  const selectedId = useLocalSearchParams<SelectionParams>().selected || null;

  /** Skips the unsaved-changes prompt, for use after a save or delete. */
  function replaceSelection(id: string | null) {
    if (id !== null) return navigation.setParams({ selected: id });
    // `setParams` cannot remove a key, and the router would serialize its `undefined` value.
    const otherEntries = Object.entries(params).filter(([name]) => name !== 'selected');
    navigation.replaceParams(Object.fromEntries(otherEntries));
  }

  function selectItem(id: string | null) {
    if (id !== selectedId) void guardNavigation(() => replaceSelection(id));
  }

  return { selectedId, selectItem, replaceSelection };
}
