import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';

import { drawShapes } from './drawShapes';
import type { ShapeCanvasProps } from './shapes';

export function ShapeCanvas({ shapes, width, height }: ShapeCanvasProps) {
  const picture = createPicture((canvas) => drawShapes(canvas, shapes), { width, height });
  return (
    <Canvas style={{ position: 'absolute', pointerEvents: 'none', width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
