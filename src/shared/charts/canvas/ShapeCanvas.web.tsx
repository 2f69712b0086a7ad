import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ShapeCanvasProps } from './shapes';

/** Skia's modules read CanvasKit when they are evaluated, so it has to load first. */
async function loadRasterizer() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  return import('./rasterizeShapes');
}

/**
 * Skia's `Canvas` needs one WebGL context each. Browsers allow 16 of them, and none without a GPU,
 * so this version uses Skia's CPU backend and copies the pixels to a 2D canvas.
 */
export function ShapeCanvas({ shapes, width, height, errorFallback }: ShapeCanvasProps) {
  const { scale: pixelRatio } = useWindowDimensions();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [rasterizer, setRasterizer] = useState<Awaited<ReturnType<typeof loadRasterizer>>>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    loadRasterizer().then(setRasterizer, () => setHasLoadFailed(true));
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || !rasterizer) return;
    const image = rasterizer.rasterizeShapes({ shapes, width, height }, pixelRatio);
    canvas.width = image.width;
    canvas.height = image.height;
    canvas.getContext('2d')?.putImageData(new ImageData(image.pixels, image.width), 0, 0);
  }, [rasterizer, shapes, width, height, pixelRatio]);

  if (hasLoadFailed) return errorFallback;
  return (
    <canvas
      ref={canvasRef}
      style={{ position: 'absolute', pointerEvents: 'none', width, height }}
    />
  );
}
