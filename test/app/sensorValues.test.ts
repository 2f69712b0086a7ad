import { createBandGauge } from '@/features/sensors/gaugeScale';
import { sortSensors } from '@/features/sensors/sensorValues';
import { getLimit } from '@watthall/core/health/limits';

import { buildSensor } from '../support/app/records';

const SENSORS = [
  buildSensor({
    name: 'Missing',
    co2Ppm: null,
    tempC: null,
    rhPct: null,
    pm25: null,
    lastSeen: null,
  }),
  // The later instant has the earlier wall clock, since daylight saving time ends in between.
  buildSensor({
    name: 'High',
    co2Ppm: 1200,
    tempC: 4,
    rhPct: 70,
    pm25: 30,
    lastSeen: '2025-10-26T02:10:00+01:00',
  }),
  buildSensor({
    name: 'Low',
    co2Ppm: 900,
    tempC: -5,
    rhPct: 8,
    pm25: 0,
    lastSeen: '2025-10-26T02:50:00+02:00',
  }),
];

function listSortedNames(key, direction) {
  return sortSensors(SENSORS, { key, direction }, 'en-GB').map(({ name }) => name);
}

describe.each(['co2', 'temp', 'rh', 'pm25', 'lastSeen'])('sortSensors by %s', (key) => {
  it('sorts ascending with missing values last', () => {
    expect(listSortedNames(key, 'ascending')).toEqual(['Low', 'High', 'Missing']);
  });

  it('sorts descending with missing values last', () => {
    expect(listSortedNames(key, 'descending')).toEqual(['High', 'Low', 'Missing']);
  });
});

it('sorts sensors by name', () => {
  expect(listSortedNames('name', 'descending')).toEqual(['Missing', 'Low', 'High']);
});

describe('createBandGauge', () => {
  it('puts bands on both sides of a comfort range', () => {
    const { segments } = createBandGauge(getLimit('default', 'rh', 400), 45);
    expect(segments.map(({ color, value }) => `${color} ${value}`)).toEqual([
      'poor 25',
      'moderate 5',
      'good 30',
      'moderate 5',
      'poor 35',
    ]);
  });

  it.each([
    [27, 1],
    [62, 3],
  ])('highlights only the side of the comfort range on which %i lies', (value, expectedIndex) => {
    const { segments } = createBandGauge(getLimit('default', 'rh', 400), value);
    expect(segments.flatMap(({ isDimmed }, index) => (isDimmed ? [] : index))).toEqual([
      expectedIndex,
    ]);
  });

  it('dims every band except that of the value', () => {
    const { segments } = createBandGauge(getLimit('default', 'co2', 400), 1000);
    expect(segments.filter(({ isDimmed }) => !isDimmed)).toMatchObject([{ color: 'moderate' }]);
  });
});
