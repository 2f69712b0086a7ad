import { controllerEventSchema, type ControllerEvent } from '@watthall/core/protocol/events';
import type { BatchResult } from '@watthall/core/protocol/messages';
import { checkTimestamp } from '@watthall/core/readings/validation';

export type Rejection = BatchResult['rejected'][number];

export type ValidEvent = ControllerEvent & {
  /** The event's position in its batch. */
  index: number;
  occurredAt: Date;
};

const MIN_DEADLINE_YEAR = 2000;
const MAX_DEADLINE_YEAR = 2100;

function listDeadlines(event: ControllerEvent): (string | null | undefined)[] {
  if (event.kind === 'controlStatus') return [event.control.until, event.control.next?.at];
  return 'until' in event ? [event.until] : [];
}

function checkDeadlines(event: ControllerEvent): Omit<Rejection, 'index'> | undefined {
  for (const deadline of listDeadlines(event)) {
    if (!deadline) continue;
    const year = new Date(deadline).getUTCFullYear();
    if (year >= MIN_DEADLINE_YEAR && year <= MAX_DEADLINE_YEAR) continue;
    const message = `${deadline} is not between the years ${MIN_DEADLINE_YEAR} and ${MAX_DEADLINE_YEAR}`;
    return { reason: 'malformed', message };
  }
  return undefined;
}

/** Splits a batch into rejections and valid events, which are sorted by `ts` and then by `index`. */
export function validateEvents(entries: unknown[], now: number) {
  const events: ValidEvent[] = [];
  const rejections: Rejection[] = [];
  for (const [index, entry] of entries.entries()) {
    const { data: event, error } = controllerEventSchema.safeParse(entry);
    if (error) {
      const [issue] = error.issues;
      const message = `${issue?.path.join('.') || 'entry'}: ${issue?.message}`;
      rejections.push({ reason: 'malformed', message, index });
      continue;
    }
    const occurredAt = new Date(event.ts);
    const problem = checkTimestamp(occurredAt.getTime(), now) ?? checkDeadlines(event);
    if (problem) rejections.push({ ...problem, index });
    else events.push({ ...event, index, occurredAt });
  }
  events.sort((left, right) => left.occurredAt.getTime() - right.occurredAt.getTime());
  return { events, rejections };
}

/** True if the status that `event` would set was last reported at a later time. */
export function isOutdated(event: ValidEvent, reportedAt: Date | null): boolean {
  return reportedAt !== null && event.occurredAt < reportedAt;
}
