import { controllerEventSchema } from '@watthall/core/protocol/events';
import { MAX_READING_AGE_MS } from '@watthall/core/readings/metrics';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createId, DEVICES, INPUT, METER, SENSOR } from './support/fixtures';
import {
  automaticOperationArbitrary,
  createScenarioArbitrary,
  createScenarioSite,
  getConfigOptions,
  runScenario,
  runSteps,
  sourceEventArbitrary,
} from './support/scenarios';
import { createWrite, getOutputLevel } from './support/TestSite';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);
const READINGS_WITHOUT_CAUSE = [
  [SENSOR, 600],
  [METER, 30],
  [INPUT, 0],
];

function checkProperty(scenarioArbitrary, assertScenario) {
  // Shrinking a failed scenario takes many minutes.
  fc.assert(fc.property(scenarioArbitrary, assertScenario), {
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}

function getOutcomeAfterOneDay(site) {
  const { writes, events, acknowledgements } = site.advanceTo(site.now + DAY_MS);
  // The order of different devices within one tick is not specified.
  return [...writes, ...events, ...acknowledgements].map((entry) => JSON.stringify(entry)).sort();
}

/** Advances to `end` while each source repeats its value every hour. */
function advanceWithReadings(site, readings, end) {
  while (site.now < end) {
    for (const [source, value] of readings) site.sendReading(source, value);
    site.advanceTo(Math.min(site.now + HOUR_MS, end));
  }
}

/** The latest reading of each source that is still reporting after the last step. */
function listCurrentReadings(steps) {
  const readingsBySource = new Map();
  let elapsedMs = 0;
  for (const { delayMin, operation } of steps) {
    elapsedMs += delayMin * MINUTE_MS;
    const { method, args } = operation;
    if (method === 'sendReading') readingsBySource.set(args[0], { args, elapsedMs });
    if (method === 'markUnreachable') readingsBySource.delete(args[0]);
  }
  return [...readingsBySource.values()]
    .filter((reading) => elapsedMs - reading.elapsedMs < MAX_READING_AGE_MS)
    .map(({ args }) => args);
}

function getLevelAt(site, channel, instant) {
  return (
    site.writes.findLast((write) => write.channel === channel && write.at <= instant)?.level ?? 0
  );
}

function assertForecasts(site, steps) {
  // Lets the debounce of a change at the device in the last step finish.
  site.advanceTo(site.now + 5 * SECOND_MS);
  const forecasts = DEVICES.map((device) => ({ device, next: site.getStatus(device).next }));
  const end = site.now + DAY_MS;
  site.writes = [];
  site.events = [];
  advanceWithReadings(site, listCurrentReadings(steps), end);

  for (const { device, next } of forecasts) {
    const [firstWrite] = site.listWrites(device);
    if (!next || Date.parse(next.at) > end) {
      expect(firstWrite).toBeUndefined();
      continue;
    }
    expect(firstWrite).toEqual(createWrite(next.at, getOutputLevel(next)));
    const change = site
      .listEvents('deviceChanged')
      .find(({ channel }) => channel === device.channel);
    expect({ ...change.cause, reading: undefined }).toEqual(next.cause);
  }
}

it('has the same outcome with a restart without downtime after each step', () => {
  checkProperty(createScenarioArbitrary(), (scenario) => {
    // A restart reads every device, so the reference run does too.
    const expected = runScenario(scenario, (site) => site.pollDevices());
    const restarted = runScenario(scenario, (site) => site.pollDevices().restart());
    expect(getOutcomeAfterOneDay(restarted)).toEqual(getOutcomeAfterOneDay(expected));
  });
});

it('has the same outcome when an unchanged configuration is saved after each step', () => {
  checkProperty(createScenarioArbitrary(), (scenario) => {
    const saved = runScenario(scenario, (site) => site.saveConfig(getConfigOptions(scenario)));
    expect(getOutcomeAfterOneDay(saved)).toEqual(getOutcomeAfterOneDay(runScenario(scenario)));
  });
});

it('ends every run within its duration once its cause has gone', () => {
  checkProperty(createScenarioArbitrary({ eventArbitrary: sourceEventArbitrary }), (scenario) => {
    const site = runScenario(scenario);
    const maxDurationMin = Math.max(...scenario.rules.map(({ action }) => action.durationMin ?? 1));
    advanceWithReadings(site, READINGS_WITHOUT_CAUSE, site.now + maxDurationMin * MINUTE_MS);

    const untilByRule = new Map(site.listEvents('runStatus').map((run) => [run.ruleId, run.until]));
    expect([...untilByRule.values()].filter(Boolean)).toEqual([]);
    const statuses = DEVICES.map((device) => site.getStatus(device));
    expect(statuses.filter(({ cause, until }) => until && cause.kind !== 'hold')).toEqual([]);
  });
});

it('never has a higher level with "limit to" rules than without them', () => {
  checkProperty(
    createScenarioArbitrary({ operationArbitrary: automaticOperationArbitrary }),
    (scenario) => {
      const rules = scenario.rules.filter(({ action }) => !action.onlyLower);
      const limited = runScenario(scenario);
      const unlimited = runScenario({ ...scenario, rules });
      for (const site of [limited, unlimited]) site.advanceTo(site.now + DAY_MS);

      const raisingWrites = [...limited.writes, ...unlimited.writes].filter(
        ({ channel, at }) => getLevelAt(limited, channel, at) > getLevelAt(unlimited, channel, at),
      );
      expect(raisingWrites).toEqual([]);
    },
  );
});

it('makes the change that "next" predicted when nothing intervenes', () => {
  checkProperty(createScenarioArbitrary(), (scenario) => {
    assertForecasts(runScenario(scenario), scenario.steps);
  });
});

it('makes the predicted change after failed writes, a new configuration and downtime', () => {
  checkProperty(
    fc.tuple(createScenarioArbitrary(), createScenarioArbitrary()),
    ([first, second]) => {
      const site = createScenarioSite(first);
      site.areDevicesResponding = false;
      runSteps(site, first.steps.slice(0, 5)).saveConfig(getConfigOptions(second));
      site.areDevicesResponding = true;
      site.restart(site.now + MAX_READING_AGE_MS);
      assertForecasts(runSteps(site, second.steps), second.steps);
    },
  );
});

it('emits only events that the protocol accepts', () => {
  checkProperty(createScenarioArbitrary(), (scenario) => {
    const events = runScenario(scenario).events.map((event) => ({ ...event, id: createId(1) }));
    expect(controllerEventSchema.array().safeParse(events).error).toBeUndefined();
  });
});
