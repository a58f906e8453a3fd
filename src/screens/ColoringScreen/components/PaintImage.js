import { Circle, Image, ImageShader } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { PAGE_RECT, PAGE_SIZE } from '../../../utils/coloring/paper';
import { usePaintFrame } from '../hooks/usePaintFrame';

const FILL_RADIUS = 1.5 * PAGE_SIZE;
const FILL_TIMING = { duration: 550, easing: Easing.quad };

/** Reveals `image` in a circle that grows from `origin`, so paint spreads from the finger. */
function FillAnimation({ image, origin }) {
  const radius = useSharedValue(0);

  useEffect(() => {
    radius.set(withTiming(FILL_RADIUS, FILL_TIMING));
  }, [radius]);

  return (
    <Circle cx={origin.x} cy={origin.y} r={radius}>
      <ImageShader
        image={image}
        rect={PAGE_RECT}
        fit="fill"
        tx="clamp"
        ty="clamp"
      />
    </Circle>
  );
}

export function PaintImage({ paintLayer, drawing, onShown }) {
  const { image, previousImage, addedOperation } = usePaintFrame(
    paintLayer,
    drawing,
  );
  const isNewFill = addedOperation?.type === 'fill';

  useEffect(() => {
    onShown();
  }, [image, onShown]);

  return (
    <>
      <Image
        image={isNewFill ? previousImage : image}
        rect={PAGE_RECT}
        fit="fill"
      />
      {isNewFill && (
        <FillAnimation
          key={addedOperation.id}
          image={image}
          origin={addedOperation.origin}
        />
      )}
    </>
  );
}
