import { Canvas, ColorMatrix, Group, Image } from '@shopify/react-native-skia';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { getInkColorMatrix } from '../../../utils/coloring/lineArt';
import { PAGE_RECT } from '../../../utils/coloring/paper';
import { getViewportScale } from '../../../utils/coloring/viewport';
import { useCanvasGesture } from '../hooks/useCanvasGesture';
import { useLiveOperation } from '../hooks/useLiveOperation';
import { LiveStroke } from './LiveStroke';
import { PaintImage } from './PaintImage';

export function PageCanvas({
  label,
  size,
  page,
  drawing,
  viewport,
  toolSettings,
  isEditable,
  onOperation,
}) {
  const { lineArtImage, paintLayer } = page;
  const liveOperation = useLiveOperation({
    paintLayer,
    toolSettings,
    isEditable,
    onOperation,
  });
  const gesture = useCanvasGesture({
    canvasSize: size,
    viewport,
    liveOperation,
  });
  const pixelSize = size * PixelRatio.get();

  const transform = useDerivedValue(() => [
    { scale: getViewportScale(viewport.get(), size) },
    { translateX: -viewport.get().left },
    { translateY: -viewport.get().top },
  ]);
  const inkColorMatrix = useDerivedValue(() =>
    getInkColorMatrix(getViewportScale(viewport.get(), pixelSize)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <Canvas colorSpace="srgb" style={{ width: size, height: size }}>
          <Group transform={transform}>
            <PaintImage
              paintLayer={paintLayer}
              drawing={drawing}
              onShown={liveOperation.hideFinishedStroke}
            />
            <LiveStroke {...liveOperation.strokeValues} />
            <Image image={lineArtImage} rect={PAGE_RECT} fit="fill">
              <ColorMatrix matrix={inkColorMatrix} />
            </Image>
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
