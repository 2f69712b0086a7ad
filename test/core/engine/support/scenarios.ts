import { ACTIVE_HOURS } from '@watthall/core/rules/schemas';
import { addDaysToDate, formatClockTime, WEEKDAYS } from '@watthall/core/time/calendar';
import { MINUTE_MS } from '@watthall/core/time/durations';
import fc from 'fast-check';

import {
  createAction,
  createId,
  createRule,
  createSchedule,
  DEVICES,
  HIGH_CO2,
  HIGH_POWER,
  INPUT,
  METER,
  MOTION,
  SENSOR,
  UNITS,
} from './fixtures';
import { TestSite } from './TestSite';

/** Each starts shortly before a change of offset, or has an unusual offset or no sunrise. */
const REGIONS = [
  { timeZone: 'Europe/Berlin', lat: 52.5, lng: 13.4, startAt: '2025-10-25T18:00Z' },
  { timeZone: 'America/New_York', lat: 40.7, lng: -74, startAt: '2025-03-08T23:00Z' },
  { timeZone: 'America/Santiago', lat: -33.4, lng: -70.7, startAt: '2025-09-06T20:00Z' },
  { timeZone: 'Australia/Lord_Howe', lat: -31.6, lng: 159.1, startAt: '2025-04-05T09:00Z' },
  { timeZone: 'Asia/Kathmandu', lat: 27.7, lng: 85.3, startAt: '2025-06-03T00:00Z' },
  { timeZone: 'Europe/Oslo', lat: 69.7, lng: 19, startAt: '2025-01-13T00:00Z' },
];
const CLOCK_MINUTES = [0, 60, 120, 150, 180, 360, 480, 720, 735, 1080, 1320, 1440];

const settingArbitrary = fc.constantFrom('on', 'off', 0, 10, 30, 60, 100);
const deviceArbitrary = fc.constantFrom(...DEVICES);
const deviceIdsArbitrary = fc.subarray(
  DEVICES.map(({ id }) => id),
  { minLength: 1 },
);
const durationMinArbitrary = fc.constantFrom(1, 10, 45, 180);

function createWeekArbitrary(createDayArbitrary) {
  return fc.tuple(...WEEKDAYS.map(createDayArbitrary));
}

const hoursArbitrary = createWeekArbitrary((weekday) =>
  fc.record({
    weekday: fc.constant(weekday),
    open: fc.constantFrom('00:00', '08:00', '18:30'),
    close: fc.constantFrom('02:30', '18:00', '24:00'),
    closed: fc.constantFrom(false, false, false, true),
  }),
);

/** Divides a day into slots, each for schedule 0, schedule 1 or neither, so that none overlap. */
function createDaySlotsArbitrary(weekday) {
  return fc.subarray(CLOCK_MINUTES, { maxLength: 6 }).chain((minutes) => {
    const slotArbitraries = minutes.slice(1).map((endMinute, index) =>
      fc.tuple(fc.nat(2), settingArbitrary).map(([scheduleIndex, setting]) => ({
        scheduleIndex,
        weekday,
        start: formatClockTime(minutes[index]),
        end: formatClockTime(endMinute),
        ...createAction(setting),
      })),
    );
    return fc.tuple(...slotArbitraries);
  });
}

const scheduleOptionsArbitrary = fc.record({
  deviceIds: deviceIdsArbitrary,
  sweepMin: fc.constantFrom(null, 20, 120),
  runsOnClosedDays: fc.boolean(),
});

const schedulesArbitrary = fc
  .tuple(
    createWeekArbitrary(createDaySlotsArbitrary),
    fc.array(scheduleOptionsArbitrary, { maxLength: 2 }),
  )
  .map(([week, optionsList]) =>
    optionsList
      .map((options, index) => {
        const slots = week.flat().filter(({ scheduleIndex }) => scheduleIndex === index);
        return createSchedule(slots, { id: createId(100 + index), ...options });
      })
      .filter(({ slots }) => slots.length > 0),
  );

export const sourceEventArbitrary = fc.constantFrom(
  HIGH_CO2,
  { ...HIGH_CO2, delayMin: 15 },
  HIGH_POWER,
  { ...HIGH_POWER, comparator: 'lt', threshold: 10 },
  MOTION,
);

const timerEventArbitrary = fc
  .tuple(
    fc.oneof(
      fc.tuple(fc.constant('timeOfDay'), fc.constantFrom(...CLOCK_MINUTES.slice(0, -1))),
      fc.tuple(fc.constant('interval'), fc.constantFrom(45, 180, 1000)),
      fc.tuple(
        fc.constantFrom('sunrise', 'sunset', 'opening', 'closing'),
        fc.constantFrom(-720, -30, 0, 720),
      ),
    ),
    fc.subarray([...WEEKDAYS], { minLength: 4 }),
  )
  .map(([[mode, threshold], weekdays]) => ({ kind: 'timer', mode, threshold, weekdays }));

const limitActionArbitrary = fc.record({
  action: fc.constant('setLevel'),
  level: fc.constantFrom(0, 20, 50, 100),
  durationMin: durationMinArbitrary,
  repeatWhileTrue: fc.boolean(),
  onlyLower: fc.constant(true),
});

const plainActionArbitrary = fc
  .tuple(settingArbitrary, fc.option(durationMinArbitrary, { freq: 3 }), fc.boolean())
  .map(([setting, durationMin, repeatWhileTrue]) => ({
    ...createAction(setting),
    durationMin,
    repeatWhileTrue,
  }));

function createRulesArbitrary(eventArbitrary) {
  const ruleArbitrary = fc.record({
    event: eventArbitrary,
    action: fc.oneof({ arbitrary: plainActionArbitrary, weight: 2 }, limitActionArbitrary),
    deviceIds: deviceIdsArbitrary,
    activeHours: fc.constantFrom('always', ...ACTIVE_HOURS),
  });
  return fc
    .array(ruleArbitrary, { minLength: 1, maxLength: 5 })
    .map((rules) =>
      rules.map(({ event, action, ...options }, index) =>
        createRule(event, action, { id: createId(200 + index), ...options }),
      ),
    );
}

const readingOperationArbitrary = fc
  .constantFrom(
    [SENSOR, 600],
    [SENSOR, 980],
    [SENSOR, 1200],
    [METER, 5],
    [METER, 30],
    [METER, 60],
    [INPUT, 0],
    [INPUT, 1],
  )
  .map((args) => ({ method: 'sendReading', args }));

/** Calls of `TestSite` methods in which no person is involved. */
export const automaticOperationArbitrary = fc.oneof(
  { arbitrary: readingOperationArbitrary, weight: 8 },
  fc.constantFrom(...UNITS).map((unit) => ({ method: 'markUnreachable', args: [unit] })),
);

const commandOptionsArbitrary = fc.record({
  device: deviceArbitrary,
  hold: fc.constantFrom(undefined, undefined, 15, 300, 'untilReleased'),
});

const anyOperationArbitrary = fc.oneof(
  { arbitrary: automaticOperationArbitrary, weight: 5 },
  fc
    .tuple(fc.constantFrom(0, 45, 100), deviceArbitrary)
    .map((args) => ({ method: 'reportLevel', args })),
  fc
    .tuple(settingArbitrary, commandOptionsArbitrary)
    .map((args) => ({ method: 'sendCommand', args })),
  deviceArbitrary.map((device) => ({ method: 'sendCommand', args: ['release', { device }] })),
);

export function createScenarioArbitrary({
  eventArbitrary = fc.oneof(sourceEventArbitrary, timerEventArbitrary),
  operationArbitrary = anyOperationArbitrary,
} = {}) {
  const stepArbitrary = fc.record({
    delayMin: fc.constantFrom(0, 1, 5, 10, 15, 30, 65, 240),
    operation: operationArbitrary,
  });
  return fc.record({
    region: fc.constantFrom(...REGIONS),
    hours: hoursArbitrary,
    closedDayOffsets: fc.subarray([-1, 0, 1, 2], { maxLength: 2 }),
    schedules: schedulesArbitrary,
    rules: createRulesArbitrary(eventArbitrary),
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
  });
}

export function getConfigOptions({ region, hours, closedDayOffsets, schedules, rules }) {
  const closedDays = closedDayOffsets
    .map((dayOffset) => addDaysToDate(region.startAt.slice(0, 10), dayOffset))
    .map((date) => ({ name: 'Holiday', from: date, to: date }));
  return { location: { ...region, hours, closedDays }, schedules, rules };
}

export function createScenarioSite(scenario) {
  return new TestSite({ startAt: scenario.region.startAt, ...getConfigOptions(scenario) });
}

export function runSteps(site, steps, afterStep = (_site) => {}) {
  for (const { delayMin, operation } of steps) {
    site.advanceTo(site.now + delayMin * MINUTE_MS);
    site[operation.method](...operation.args);
    afterStep(site);
  }
  return site;
}

export function runScenario(scenario, afterStep?) {
  return runSteps(createScenarioSite(scenario), scenario.steps, afterStep);
}
