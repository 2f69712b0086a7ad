import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { sortByName } from '@/lib/sorting';
import type { EventKind } from '@watthall/core/rules/draft';
import type { Unit } from '@watthall/core/units/schemas';

/** The units of the current location that a rule can watch. */
export function useRuleSources() {
  const { locale } = useFormatters();
  const { devices, sensors, inputs } = useLive();

  function listSources(kind: EventKind): Unit[] {
    const meters = devices.filter(({ type }) => type === 'meter');
    const sourcesByKind: Record<EventKind, Unit[]> = {
      sensor: sensors,
      meter: meters,
      input: inputs,
      timer: [],
    };
    return sortByName(sourcesByKind[kind], locale);
  }

  function findSource(kind: EventKind, sourceId: string): Unit | undefined {
    return listSources(kind).find(({ id }) => id === sourceId);
  }

  /** Empty unless exactly one source of `kind` exists. */
  function getDefaultSourceId(kind: EventKind): string {
    const [source, ...otherSources] = listSources(kind);
    return source && otherSources.length === 0 ? source.id : '';
  }

  return { listSources, findSource, getDefaultSourceId };
}
