import { createCirclePath, type Position, type Shape } from '../canvas/shapes';
import type { ChartPalette } from '../chartColors';
import type { GaugeSegment } from '../types';
import { clampValue } from './plot';

export interface GaugeOptions {
  /** Drawn from left to right; the rest up to `total` is a gray arc. */
  segments: GaugeSegment[];
  /** The value of the whole arc; 100 by default. */
  total?: number;
  /** Puts a pointer at this value, from 0 to `total`. */
  pointer?: number | null;
}

export function getGaugeLayout(width: number) {
  const thickness = clampValue(width * 0.09, 10, 20);
  // Leaves space for the pointer, which is wider than the arc.
  const inset = thickness * 0.9;
  return {
    width,
    height: Math.ceil(width / 2 + inset),
    thickness,
    inset,
    radius: width / 2 - inset,
  };
}

/** Converts `segments` to ranges from 0 to 1, followed by the gray remainder. */
function listGaugeArcs({ segments, total = 100 }: GaugeOptions) {
  const remainder: GaugeSegment = { value: Infinity, color: 'gray' };
  let end = 0;
  return [...segments.filter(({ value }) => value > 0), remainder]
    .map(({ value, ...style }) => {
      const start = end;
      end = Math.min(1, start + value / total);
      return { start, end, ...style };
    })
    .filter((arc) => arc.end - arc.start > 1e-4);
}

export function createGaugeShapes(
  width: number,
  options: GaugeOptions,
  palette: ChartPalette,
  pointerColor: string,
): Shape[] {
  const { thickness, inset, radius } = getGaugeLayout(width);
  const { pointer, total = 100 } = options;

  function getPosition(fraction: number): Position {
    const angle = Math.PI * fraction;
    return { x: width / 2 - radius * Math.cos(angle), y: width / 2 - radius * Math.sin(angle) };
  }

  const arcs = listGaugeArcs(options).map(({ start, end, color, isDimmed }) => {
    const [from, to] = [getPosition(start), getPosition(end)];
    return {
      path: `M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`,
      color: isDimmed ? palette.getDimmedColor(color) : palette.fills[color],
      strokeWidth: thickness,
    };
  });
  const caps = [arcs[0], arcs.at(-1)].map((arc, fraction) => ({
    path: createCirclePath(getPosition(fraction), thickness / 2),
    color: arc?.color ?? palette.fills.gray,
  }));
  if (pointer == null) return [...caps, ...arcs];

  const pointerPosition = getPosition(clampValue(pointer / total, 0, 1));
  return [
    ...caps,
    ...arcs,
    { path: createCirclePath(pointerPosition, inset), color: palette.card },
    {
      path: createCirclePath(pointerPosition, thickness * 0.55),
      color: pointerColor,
      strokeWidth: 3,
    },
  ];
}
