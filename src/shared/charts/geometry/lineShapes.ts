import { scaleLinear } from 'd3-scale';

import {
  createBoxPath,
  createCirclePath,
  createPolylinePath,
  type Box,
  type Position,
  type Shape,
} from '../canvas/shapes';
import { getSeriesColor, type ChartColor, type ChartPalette } from '../chartColors';
import type { LinePoint, LineSeries, TimeBand } from '../types';
import {
  clampValue,
  createBandBox,
  createGridShapes,
  createHorizontalLinePath,
  type Plot,
} from './plot';

const LINE_WIDTH = 2.25;
const LATEST_POINT_RADIUS = 5;
const MARKER_RADIUS = 3.5;
const MIN_BAND_WIDTH = 2;

export interface LineOptions {
  series: LineSeries[];
  /** The time range of the axis, as ISO 8601 with the location's offset. */
  from: string;
  to: string;
  bands?: TimeBand[];
  /** Drawn as a dashed line. */
  threshold?: number | null;
  /** Timestamps that get a dot on the time axis. */
  markers?: string[];
  hasArea?: boolean;
  /** Each value holds until the next point. */
  isStepped?: boolean;
  /** Puts a dot on the latest value; set it only while that value is live. */
  marksLatest?: boolean;
}

export interface TimePlot extends Plot {
  getX: (time: number) => number;
  getTime: (x: number) => number;
}

export function addTimeScale(plot: Plot, { from, to }: Pick<LineOptions, 'from' | 'to'>): TimePlot {
  const scale = scaleLinear([Date.parse(from), Date.parse(to)], [plot.left, plot.right]).clamp(
    true,
  );
  return { ...plot, getX: scale, getTime: scale.invert };
}

/** Returns one polyline for each run of points between gaps. */
function splitAtGaps(plot: TimePlot, points: LinePoint[], isStepped = false): Position[][] {
  let polyline: Position[] = [];
  const polylines = [polyline];
  for (const { ts, value } of points) {
    const x = plot.getX(Date.parse(ts));
    const previous = polyline.at(-1);
    if (isStepped && previous) polyline.push({ x, y: previous.y });
    if (value === null) {
      polyline = [];
      polylines.push(polyline);
    } else {
      polyline.push({ x, y: plot.getY(value) });
    }
  }
  return polylines.filter((positions) => positions.length > 0);
}

export function getBandBox(plot: TimePlot, band: TimeBand): Box {
  const left = plot.getX(Date.parse(band.start));
  const right = Math.max(plot.getX(Date.parse(band.end)), left + MIN_BAND_WIDTH);
  return createBandBox(plot, left, right);
}

function createSeriesShapes(
  plot: TimePlot,
  points: LinePoint[],
  color: ChartColor,
  options: LineOptions,
  palette: ChartPalette,
): Shape[] {
  const lineColor = palette.getStrongColor(color);
  const baselineY = clampValue(plot.getY(0), plot.top, plot.bottom);
  const polylines = splitAtGaps(plot, points, options.isStepped);
  const shapes = polylines.flatMap((positions): Shape[] => {
    const [first] = positions;
    if (!first) return [];
    if (positions.length === 1)
      return [{ path: createCirclePath(first, LINE_WIDTH), color: lineColor }];
    const path = createPolylinePath(positions);
    const line = { path, color: lineColor, strokeWidth: LINE_WIDTH };
    if (!options.hasArea) return [line];
    return [{ path: `${path}V${baselineY}H${first.x}Z`, color: palette.getAreaColor(color) }, line];
  });
  const latest = polylines.at(-1)?.at(-1);
  if (options.marksLatest && latest) {
    shapes.push({ path: createCirclePath(latest, LATEST_POINT_RADIUS), color: lineColor });
  }
  return shapes;
}

export function createLineShapes(
  plot: TimePlot,
  options: LineOptions,
  palette: ChartPalette,
): Shape[] {
  const { series, bands = [], markers = [], threshold } = options;
  const shapes: Shape[] = [
    ...bands.map((band) => ({
      path: createBoxPath(getBandBox(plot, band)),
      color: palette.bands[band.kind],
    })),
    ...createGridShapes(plot, palette),
    ...series.flatMap((item, index) =>
      createSeriesShapes(plot, item.points, getSeriesColor(item, index), options, palette),
    ),
    ...markers.map((ts) => ({
      path: createCirclePath({ x: plot.getX(Date.parse(ts)), y: plot.bottom }, MARKER_RADIUS),
      color: palette.marker,
    })),
  ];
  if (threshold != null && Number.isFinite(threshold)) {
    const path = createHorizontalLinePath(plot, threshold);
    shapes.push({ path, color: palette.threshold, strokeWidth: 1, isDashed: true });
  }
  return shapes;
}
