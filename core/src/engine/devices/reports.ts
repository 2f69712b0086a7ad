import type { Cause, Output } from '../../devices/control';
import { SECOND_MS } from '../../time/durations';
import { isDue } from '../clock';
import type { CompiledDevice } from '../compileConfig';
import { convertToLevel, isOn, matchesLevel, OFF_LEVEL } from '../levels';
import type { DeviceContext, Transaction } from '../transaction';
import { logReportedLevel } from './activity';
import { confirmActiveCommand, matchesActiveCommand } from './commands';
import type { DeviceState } from './deviceState';
import { INITIAL_CAUSE } from './layers';
import { applyManualChange } from './manualChange';
import { listRecentWrites, WRITE_TIMEOUT_MS } from './writes';

/**
 * A bridge may confirm a write at once, and pass on older or intermediate levels afterwards. Such
 * an ambiguous report is a change at the device only if it persists for this long.
 */
export const DEBOUNCE_MS = 2 * SECOND_MS;

type ReportKind =
  | 'commandConfirmation'
  | 'writeConfirmation'
  | 'firstAfterUnreachable'
  | 'noChange'
  | 'echo'
  | 'transition'
  | 'ambiguous'
  | 'changeAtDevice';

function matchesDecision(state: DeviceState, level: number): boolean {
  return state.decision !== null && matchesLevel(level, state.decision.level);
}

function classifyReport(
  state: DeviceState,
  output: Output,
  level: number,
  now: number,
): ReportKind {
  const { activeCommand, pendingWrite, reportedLevel } = state;
  if (matchesActiveCommand(state, output)) return 'commandConfirmation';
  if (pendingWrite && matchesDecision(state, level)) return 'writeConfirmation';
  if (!state.isReachable) return 'firstAfterUnreachable';
  if (level === reportedLevel || matchesDecision(state, level)) return 'noChange';

  const isLevelOnly = isOn(level) && isOn(reportedLevel);
  const recentWrites = listRecentWrites(state, now);
  const matchingWrites = recentWrites.filter((write) => matchesLevel(level, write.level));
  if (matchingWrites.some((write) => isLevelOnly || write.confirmedAt === null)) return 'echo';
  // Either a second echo of a confirmed write, or a person who switched the device back.
  if (matchingWrites.length > 0) return 'ambiguous';

  const isWriteInFlight = activeCommand !== null || pendingWrite?.isInFlight === true;
  if (isWriteInFlight && state.hasLevels && isOn(level)) return 'transition';

  const lastConfirmedAt = recentWrites.at(-1)?.confirmedAt ?? -Infinity;
  const isDebouncing = state.debounceUntil !== null || now - lastConfirmedAt < DEBOUNCE_MS;
  return isLevelOnly && isDebouncing ? 'ambiguous' : 'changeAtDevice';
}

/** A first report that results from a write says nothing about the state before that write. */
function getInitialLevel(state: DeviceState, level: number): number {
  return state.recentWrites.some((write) => matchesLevel(level, write.level)) ? OFF_LEVEL : level;
}

function recordReport(state: DeviceState, level: number, now: number): void {
  state.standing ??= { level: getInitialLevel(state, level), cause: INITIAL_CAUSE, at: now };
  state.isReachable = true;
  state.reportedLevel = level;
  state.recentWrites = listRecentWrites(state, now).map((write) =>
    matchesLevel(level, write.level) ? { ...write, confirmedAt: write.confirmedAt ?? now } : write,
  );
}

function applyChangeAtDevice(context: DeviceContext, level: number, at: number): void {
  const cause: Cause = { kind: 'atDevice' };
  applyManualChange(context.device, context.state, { level, cause, at, setsLevel: true });
  context.manualLevel = level;
  context.state.pendingWrite = null;
  context.state.recentWrites = [];
  context.state.debounceUntil = null;
  logReportedLevel(context, cause);
}

/** A drive that ramps slowly has not failed as long as it approaches the decided level. */
function extendWriteTimeout(state: DeviceState, previousLevel: number | null, now: number): void {
  const { pendingWrite, decision, reportedLevel } = state;
  if (!pendingWrite || !decision || reportedLevel === null || previousLevel === null) return;
  if (Math.abs(reportedLevel - decision.level) < Math.abs(previousLevel - decision.level)) {
    state.pendingWrite = { ...pendingWrite, dueAt: now + WRITE_TIMEOUT_MS };
  }
}

export function handleReport(transaction: Transaction, device: CompiledDevice, output: Output) {
  const { now } = transaction.clock;
  const storedState = transaction.readDevice(device);
  const previousLevel = storedState.reportedLevel;
  const level = convertToLevel(device, output, previousLevel || storedState.lastLevel);
  const kind = classifyReport(storedState, output, level, now);
  // Most reports are polls that repeat the previous one.
  if (kind === 'noChange' && level === previousLevel) return;

  const context = transaction.editDevice(device);
  const { state } = context;
  recordReport(state, level, now);
  switch (kind) {
    case 'commandConfirmation':
      confirmActiveCommand(context, output);
      break;
    case 'writeConfirmation':
      state.pendingWrite = null;
      logReportedLevel(context, state.changeCause ?? INITIAL_CAUSE);
      break;
    case 'firstAfterUnreachable':
      // Without a pending write, the decided level is written at once instead of after a back-off.
      state.pendingWrite = null;
      state.loggedLevel ??= level;
      if (level !== previousLevel) logReportedLevel(context, INITIAL_CAUSE);
      break;
    case 'transition':
      extendWriteTimeout(state, previousLevel, now);
      break;
    case 'ambiguous':
      state.debounceUntil = now + DEBOUNCE_MS;
      break;
    case 'changeAtDevice':
      applyChangeAtDevice(context, level, now);
      break;
    case 'noChange':
    case 'echo':
      state.debounceUntil = null;
      break;
  }
}

/** A level that still differs from the decided one after the debounce was set by a person. */
export function advanceDebounce(context: DeviceContext): void {
  const { transaction, state } = context;
  const { debounceUntil, reportedLevel } = state;
  if (debounceUntil === null || !isDue(debounceUntil, transaction.clock.now)) return;
  state.debounceUntil = null;
  if (reportedLevel !== null && !matchesDecision(state, reportedLevel)) {
    applyChangeAtDevice(context, reportedLevel, debounceUntil - DEBOUNCE_MS);
  }
}
