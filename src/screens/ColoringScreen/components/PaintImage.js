import { Circle, Image, ImageShader } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_RECT, PAGE_SIZE } from '../../../utils/coloring/paper';
import { usePaintFrame } from '../hooks/usePaintFrame';

const FILL_RADIUS = Math.SQRT2 * PAGE_SIZE;
const FILL_TIMING = { duration: 500, easing: Easing.quad };

/** Reveals `image` in a circle that grows from the fill's origin, so paint spreads from the finger. */
function FillAnimation({ image, operation: { id, origin }, onEnd }) {
  const radius = useSharedValue(0);

  useEffect(() => {
    radius.set(
      withTiming(FILL_RADIUS, FILL_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(onEnd, id);
        }
      }),
    );
  }, [radius, id, onEnd]);

  return (
    <Circle cx={origin.x} cy={origin.y} r={radius}>
      <ImageShader image={image} rect={PAGE_RECT} fit="fill" />
    </Circle>
  );
}

export function PaintImage({ paintLayer, drawing, onShown }) {
  const { images, previousImages, addedOperation } = usePaintFrame(
    paintLayer,
    drawing,
  );
  const [revealedFillId, setRevealedFillId] = useState(null);
  const isRevealingFill =
    addedOperation?.type === 'fill' && addedOperation.id !== revealedFillId;
  const [bottomImage, topImage] = isRevealingFill ? previousImages : images;

  useEffect(() => {
    onShown();
  }, [images, onShown]);

  return (
    <>
      <Image image={bottomImage} rect={PAGE_RECT} fit="fill" />
      <Image image={topImage} rect={PAGE_RECT} fit="fill" />
      {isRevealingFill && (
        <FillAnimation
          key={addedOperation.id}
          image={images.at(-1)}
          operation={addedOperation}
          onEnd={setRevealedFillId}
        />
      )}
    </>
  );
}
