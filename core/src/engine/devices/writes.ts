import { MINUTE_MS, SECOND_MS } from '../../time/durations';
import { isDue } from '../clock';
import { convertToOutput, matchesLevel } from '../levels';
import type { DeviceContext } from '../transaction';
import type { Decision, DeviceState, RecentWrite } from './deviceState';

export const WRITE_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Short, so that a person who uses the wall switch after a timed-out command is not overruled. */
const ECHO_WINDOW_MS = 15 * SECOND_MS;

export function listRecentWrites(state: DeviceState, now: number): RecentWrite[] {
  return state.recentWrites.filter(({ sentAt }) => now - sentAt < ECHO_WINDOW_MS);
}

export function sendWrite({ transaction, device, state }: DeviceContext, level: number): void {
  const { now } = transaction.clock;
  state.recentWrites = [...listRecentWrites(state, now), { level, sentAt: now, confirmedAt: null }];
  state.debounceUntil = null;
  transaction.writes.push({
    channel: device.channel,
    output: convertToOutput(device, level),
    deadline: state.activeCommand?.command.deadline ?? now + WRITE_TIMEOUT_MS,
  });
}

export function emitWriteStatus({ transaction, device, state }: DeviceContext): void {
  const failing = state.isWriteFailing;
  transaction.emitEvent({ kind: 'writeStatus', channel: device.channel, failing });
}

function setWriteFailing(context: DeviceContext, isFailing: boolean): void {
  if (context.state.isWriteFailing === isFailing) return;
  context.state.isWriteFailing = isFailing;
  emitWriteStatus(context);
}

/** Schedules a retry of the write in flight, with exponential back-off. */
export function failPendingWrite(context: DeviceContext): void {
  const { transaction, state } = context;
  if (!state.pendingWrite?.isInFlight) return;
  const { failureCount } = state.pendingWrite;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  state.pendingWrite = {
    failureCount: failureCount + 1,
    isInFlight: false,
    dueAt: transaction.clock.now + delayMs,
  };
  setWriteFailing(context, true);
}

function isWriteNeeded(state: DeviceState, { level, cause }: Decision, isNewLevel: boolean) {
  const isDebouncing = state.debounceUntil !== null;
  // A debounced level is not in the layers yet, and "limit to" must not raise it.
  if (isDebouncing && cause.limited && level > (state.reportedLevel ?? level)) return false;
  // A new level is written even if it is within the tolerance of the reported one.
  if (isNewLevel) return state.reportedLevel !== level;
  if (state.pendingWrite) return true;
  return !isDebouncing && !matchesLevel(state.reportedLevel, level);
}

/** Sends, retries or abandons the write that brings the device to the decided level. */
export function writeDecision(context: DeviceContext, isNewLevel: boolean): void {
  const { transaction, state } = context;
  const { now } = transaction.clock;
  if (isNewLevel) state.pendingWrite = null;
  if (!state.decision || !isWriteNeeded(state, state.decision, isNewLevel)) {
    setWriteFailing(context, false);
    return;
  }
  if (state.pendingWrite && !isDue(state.pendingWrite.dueAt, now)) return;
  if (state.pendingWrite?.isInFlight) {
    failPendingWrite(context);
    return;
  }
  const failureCount = state.pendingWrite?.failureCount ?? 0;
  state.pendingWrite = { failureCount, isInFlight: true, dueAt: now + WRITE_TIMEOUT_MS };
  sendWrite(context, state.decision.level);
}
