import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { COMMAND_TIMEOUT_MS } from '@watthall/core/commands/schemas';
import type { ControllerEvent } from '@watthall/core/protocol/events';
import type { Acknowledgement } from '@watthall/core/protocol/messages';
import type { TelemetryReading } from '@watthall/core/protocol/telemetry';

import type { ControllerContext } from '../context';
import { Backoff } from '../lib/backoff';
import { getErrorMessage } from '../lib/text';
import { MessageLog } from './messageLog';
import { MessageQueue } from './messageQueue';
import { HttpStatusError } from './serverLink';

type WithoutEnvelope<Event> = Event extends unknown ? Omit<Event, 'id' | 'ts'> : never;
export type EventContent = WithoutEnvelope<ControllerEvent>;

/** The server keeps the event with the newest `ts` of each series, so two must not share one. */
function getEventSeries(event: EventContent): string {
  if ('channel' in event) return `${event.kind}:${event.channel}`;
  return 'ruleId' in event ? `${event.kind}:${event.ruleId}` : event.kind;
}

/** Everything that the controller sends to the server. */
export class Outbox {
  private readonly queues: MessageQueue[];

  private constructor(
    private readonly context: ControllerContext,
    private readonly telemetry: MessageQueue,
    private readonly events: MessageQueue,
  ) {
    this.queues = [telemetry, events];
  }

  static async load(context: ControllerContext): Promise<Outbox> {
    const telemetry = new MessageQueue(context, await MessageLog.load(context, 'telemetry'));
    const events = new MessageQueue(context, await MessageLog.load(context, 'events'));
    return new Outbox(context, telemetry, events);
  }

  get backlogCount(): number {
    return Math.max(0, this.telemetry.backlog.count + this.events.backlog.count);
  }

  get hasOverflowed(): boolean {
    return this.queues.some((queue) => queue.backlog.hasOverflowed);
  }

  sendReadings(time: number, readings: TelemetryReading[]): void {
    this.telemetry.enqueue({ ts: new Date(time).toISOString(), readings });
  }

  sendEvent(event: EventContent): void {
    const ts = new Date(this.context.clock.createTimestamp(getEventSeries(event))).toISOString();
    this.events.enqueue({ ...event, id: randomUUID(), ts } satisfies ControllerEvent);
  }

  /** Retries from memory only: after the command's timeout, telemetry reports the actual state. */
  async sendAcknowledgement(acknowledgement: Acknowledgement): Promise<void> {
    const { link, logger, signal } = this.context;
    const backoff = new Backoff(100, 2000);
    const deadline = performance.now() + COMMAND_TIMEOUT_MS;
    while (!signal.aborted && performance.now() < deadline) {
      try {
        return await link.sendAcknowledgement(acknowledgement);
      } catch (error) {
        logger.debug({ reason: getErrorMessage(error) }, 'Cannot send an acknowledgement');
        if (error instanceof HttpStatusError && error.status === 404) return;
        await sleep(backoff.getNextDelayMs(), undefined, { ref: false });
      }
    }
  }

  correctTimestamps(jumpMs: number): void {
    for (const queue of this.queues) queue.log.correctTimestamps(jumpMs);
  }

  discardMessages(): void {
    for (const queue of this.queues) queue.log.discardMessages();
  }

  /** Call when the server has answered for the first time, or again after an outage. */
  resume(): void {
    for (const queue of this.queues) queue.resume();
  }

  /** Sends until the controller stops. */
  async run(): Promise<void> {
    await Promise.all(this.queues.map((queue) => queue.run()));
  }
}
