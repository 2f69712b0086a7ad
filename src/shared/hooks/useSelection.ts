import { guardNavigation } from '@/lib/forms/unsavedChanges';

import { useRouteParam } from './useRouteParam';

/** The selected list item, kept in the route parameter `selected` so that screens can link to it. */
export function useSelection() {
  // `replaceSelection` skips the unsaved-changes prompt, for use after a save or delete.
  const [selectedId, replaceSelection] = useRouteParam('selected');

  function selectItem(id: string | null) {
    if (id !== selectedId) void guardNavigation(() => replaceSelection(id));
  }

  return { selectedId, selectItem, replaceSelection };
}
