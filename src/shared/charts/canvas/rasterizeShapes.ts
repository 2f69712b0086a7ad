import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { drawShapes } from './drawShapes';
import type { ShapeCanvasProps } from './shapes';

/** Draws `shapes` on the CPU and returns unpremultiplied RGBA pixels. */
export function rasterizeShapes({ shapes, ...size }: ShapeCanvasProps, pixelRatio: number) {
  const width = Math.ceil(size.width * pixelRatio);
  const height = Math.ceil(size.height * pixelRatio);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a Skia surface of ${width}x${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(pixelRatio, pixelRatio);
    drawShapes(canvas, shapes);
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = canvas.readPixels(0, 0, { width, height, ...format });
    if (!pixels) throw new Error(`Cannot read ${width}x${height} pixels from the Skia surface`);
    return { pixels: new Uint8ClampedArray(pixels), width, height };
  } finally {
    surface.dispose();
  }
}
