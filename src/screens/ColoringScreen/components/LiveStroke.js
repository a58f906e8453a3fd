import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { PAPER_COLOR } from '../../../utils/coloring/paper';
import {
  EMPTY_PATH_DATA,
  getStrokePathData,
} from '../../../utils/coloring/strokePath';

export function LiveStroke({ operation, strokePath, clipPathData }) {
  const pathData = useDerivedValue(() =>
    strokePath.get() ? getStrokePathData(strokePath.get()) : EMPTY_PATH_DATA,
  );
  const color = useDerivedValue(() => operation.get()?.color ?? PAPER_COLOR);
  const width = useDerivedValue(() => operation.get()?.width ?? 1);

  return (
    <Group clip={clipPathData}>
      <Path
        path={pathData}
        color={color}
        style="stroke"
        strokeWidth={width}
        strokeCap="round"
        strokeJoin="round"
      />
    </Group>
  );
}
