const SEPARATOR = ':';

export type RecordKind = 'clock' | 'device' | 'input' | 'rule';

export function formatRecordKey(kind: RecordKind, id: string): string {
  return kind + SEPARATOR + id;
}

export function parseRecordKey(key: string): { kind: RecordKind; id: string } {
  const [kind, id] = key.split(SEPARATOR) as [RecordKind, string];
  return { kind, id };
}
