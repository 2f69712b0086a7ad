import { EngineMemory } from '@watthall/core/engine/memory';
import { expect, it } from 'vitest';

function createMemory() {
  return new EngineMemory(
    Object.entries({
      late: { dueAt: 30 },
      first: { dueAt: 10 },
      tied: { dueAt: 10 },
      idle: { dueAt: null },
    }),
  );
}

it('lists the keys that are due at or before an instant', () => {
  expect(createMemory().listDueKeys(10)).toEqual(['first', 'tied']);
});

it('keeps a due time that another record shares', () => {
  const memory = createMemory();
  memory.applyChanges([{ key: 'first', record: null }]);
  expect(memory.getNextTickAt()).toBe(10);
});

it('drops a due time when its last record moves', () => {
  const memory = createMemory();
  memory.applyChanges([
    { key: 'first', record: null },
    { key: 'tied', record: { dueAt: 20 } },
  ]);
  expect(memory.getNextTickAt()).toBe(20);
});
