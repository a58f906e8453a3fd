import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { createInkMap } from '../inkMap';
import { PAGE_SIZE } from '../paper';
import { renderPageImage } from '../surfaces';

/** A circle is `{ x, y, radius, color }`; with `outlineWidth` it is a ring. */
export function createPictureImage(backgroundColor, circles) {
  return renderPageImage(PAGE_SIZE, canvas => {
    canvas.clear(Skia.Color(backgroundColor));
    for (const { x = 512, y = 512, radius, color, outlineWidth } of circles) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(color));
      if (outlineWidth) {
        paint.setStyle(PaintStyle.Stroke);
        paint.setStrokeWidth(outlineWidth);
      }
      canvas.drawCircle(x, y, radius, paint);
    }
  });
}

export function createInkMapWhere(isInk) {
  return createInkMap().map((_, index) =>
    isInk(index % PAGE_SIZE, (index - (index % PAGE_SIZE)) / PAGE_SIZE)
      ? 255
      : 0,
  );
}

/** A vertical line from x = 500 to 509 divides the page. */
export function createDividedInkMap() {
  return createInkMapWhere(x => x >= 500 && x < 510);
}
