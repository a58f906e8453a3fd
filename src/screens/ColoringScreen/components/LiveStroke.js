import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { PAPER_COLOR } from '../../../utils/coloring/paper';
import { getStrokePathData } from '../../../utils/coloring/strokePath';

const EMPTY_PATH_DATA = 'M0 0';

export function LiveStroke({ operation, strokePath, clip }) {
  const pathData = useDerivedValue(() =>
    strokePath.get() ? getStrokePathData(strokePath.get()) : EMPTY_PATH_DATA,
  );
  const color = useDerivedValue(() => operation.get()?.color ?? PAPER_COLOR);
  const width = useDerivedValue(() => operation.get()?.width ?? 1);

  return (
    <Group clip={clip}>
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
