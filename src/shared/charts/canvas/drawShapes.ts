import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { Shape } from './shapes';

const DASH_INTERVALS = [5, 4];

function createPaint({ color, strokeWidth, isDashed }: Shape): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (isDashed) {
    const dashEffect = Skia.PathEffect.MakeDash(DASH_INTERVALS);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  return paint;
}

export function drawShapes(canvas: SkCanvas, shapes: Shape[]): void {
  for (const shape of shapes) {
    const path = Skia.Path.MakeFromSVGString(shape.path);
    if (!path) throw new Error(`shape.path is not valid SVG path data: ${shape.path.slice(0, 80)}`);
    const paint = createPaint(shape);
    canvas.drawPath(path, paint);
    // CanvasKit objects are not garbage collected.
    paint.dispose();
    path.dispose();
  }
}
