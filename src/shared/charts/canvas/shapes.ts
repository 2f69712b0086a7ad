import type { ReactNode } from 'react';

export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Charts describe themselves as shapes, so only the canvas depends on Skia having loaded. */
export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** The path is filled when this is omitted. */
  strokeWidth?: number;
  isDashed?: boolean;
}

export interface ShapeCanvasProps extends Size {
  shapes: Shape[];
  /** Shown in a browser that fails to download Skia. */
  errorFallback?: ReactNode;
}

export function createPolylinePath(positions: Position[]): string {
  return `M${positions.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function createCirclePath({ x, y }: Position, radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

export function createBoxPath({ left, top, right, bottom }: Box, maxRadius = 0): string {
  const radius = Math.min(maxRadius, (right - left) / 2, (bottom - top) / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}${arc} ${right} ${top + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${left + radius}${arc} ${left} ${bottom - radius}`,
    `V${top + radius}${arc} ${left + radius} ${top}Z`,
  ].join('');
}
