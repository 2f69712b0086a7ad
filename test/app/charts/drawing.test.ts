import chroma from 'chroma-js';

import { rasterizeShapes } from '@/shared/charts/canvas/rasterizeShapes';
import type { Shape } from '@/shared/charts/canvas/shapes';
import {
  darkChartPalette,
  getSeriesColor,
  lightChartPalette as palette,
} from '@/shared/charts/chartColors';
import { createBarScale, createBarShapes } from '@/shared/charts/geometry/barShapes';
import { createGaugeShapes, getGaugeLayout } from '@/shared/charts/geometry/gaugeShapes';
import {
  addTimeScale,
  createLineShapes,
  type LineOptions,
} from '@/shared/charts/geometry/lineShapes';
import { createPlot } from '@/shared/charts/geometry/plot';
import type { Bar } from '@/shared/charts/types';

import { buildTimestamp } from '../../support/app/liveRecords';

const SIZE = { width: 200, height: 150 };
const TRANSPARENT = '#00000000';
const LINE_COLOR = palette.getStrongColor('green');
const plot = createPlot(SIZE, { values: [-10, 10], ticks: [], formatTick: String }, 1);

/** Draws `shapes` with Skia and returns the color of one pixel. */
function readPixel(shapes: Shape[], x: number, y: number): string {
  const { pixels } = rasterizeShapes({ shapes, ...SIZE }, 1);
  const offset = (Math.floor(y) * SIZE.width + Math.floor(x)) * 4;
  const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.slice(offset, offset + 4);
  return chroma(red, green, blue)
    .alpha(alpha / 255)
    .hex();
}

function getFill(color: keyof typeof palette.fills): string {
  return palette.fills[color].toLowerCase();
}

describe('line drawing', () => {
  const range = { from: buildTimestamp('00:00'), to: buildTimestamp('04:00') };
  const timePlot = addTimeScale(plot, range);

  function readLinePixel(
    hourlyValues: (number | null)[],
    clockTime: string,
    value: number,
    options: Partial<LineOptions> = {},
  ) {
    const points = hourlyValues.map((hourlyValue, hour) => ({
      ts: buildTimestamp(`0${hour}:00`),
      value: hourlyValue,
    }));
    const shapes = createLineShapes(
      timePlot,
      { ...range, series: [{ label: 'Power', points }], ...options },
      palette,
    );
    return readPixel(
      shapes,
      timePlot.getX(Date.parse(buildTimestamp(clockTime))),
      timePlot.getY(value),
    );
  }

  it('connects consecutive values', () => {
    expect(readLinePixel([5, 5], '00:30', 5)).toBe(LINE_COLOR);
  });

  it.each([
    ['line', 5],
    ['area', 2],
  ])('leaves the %s out of a gap', (_part, value) => {
    expect(readLinePixel([5, 5, null, 5, 5], '02:00', value, { hasArea: true })).toBe(TRANSPARENT);
  });

  it('shows a single value between two gaps', () => {
    expect(readLinePixel([null, 5, null], '01:00', 5)).toBe(LINE_COLOR);
  });

  it('holds a stepped value until the next point', () => {
    expect(readLinePixel([5, 0], '00:50', 5, { isStepped: true })).toBe(LINE_COLOR);
  });

  it.each([
    ['01:30', palette.bands.closed],
    ['02:30', TRANSPARENT],
  ])('shades only the closed hour: %s is %s', (clockTime, expectedColor) => {
    const band = {
      start: buildTimestamp('01:00'),
      end: buildTimestamp('02:00'),
      kind: 'closed',
    } as const;
    expect(readLinePixel([], clockTime, 5, { bands: [band] })).toBe(expectedColor);
  });

  it('starts the dashed threshold line at its value', () => {
    expect(readLinePixel([], '00:03', 10, { threshold: 10 })).toBe(palette.threshold.toLowerCase());
  });
});

describe('bar drawing', () => {
  const series = [
    { label: 'Open', color: 'green' },
    { label: 'Closed', color: 'gray' },
    { label: 'Export', color: 'blue' },
  ] as const;

  function readBarPixel(bar: Omit<Bar, 'label'>, value: number) {
    const shapes = createBarShapes(plot, [{ label: 'Jan', ...bar }], [...series], palette);
    return readPixel(shapes, createBarScale(plot, 1).getCenterX(0), plot.getY(value));
  }

  it.each([
    [2, getFill('green')],
    [6, getFill('gray')],
    [8, TRANSPARENT],
    [-3, getFill('blue')],
  ])('stacks 4, 3 and -5 so that %i is %s', (value, expectedColor) => {
    expect(readBarPixel({ values: [4, 3, -5] }, value)).toBe(expectedColor);
  });

  it('darkens a highlighted bar', () => {
    expect(readBarPixel({ values: [4], isHighlighted: true }, 2)).toBe(LINE_COLOR);
  });

  it('shades the background of a closed period', () => {
    expect(readBarPixel({ values: [4], isClosed: true }, 8)).toBe(palette.bands.closed);
  });
});

describe('gauge drawing', () => {
  it.each([
    [60, 'good'],
    [40, 'gray'],
  ] as const)('fills %i %% so that the top of the arc is %s', (value, expectedColor) => {
    const shapes = createGaugeShapes(
      SIZE.width,
      { segments: [{ value, color: 'good' }] },
      palette,
      'black',
    );
    expect(readPixel(shapes, SIZE.width / 2, getGaugeLayout(SIZE.width).inset)).toBe(
      getFill(expectedColor),
    );
  });
});

it.each([
  ['light', palette],
  ['dark', darkChartPalette],
])('gives every line a contrast of 3 on a %s card', (_scheme, { card, getStrongColor }) => {
  const contrasts = Array.from({ length: 8 }, (_, index) =>
    chroma.contrast(card, getStrongColor(getSeriesColor({}, index))),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
});
