import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii } from '../../../theme';
import { TOOL_NAMES } from '../../../utils/coloring/operations';
import { useEditorLayout } from '../hooks/useEditorLayout';
import { ToolIcon } from './ToolIcon';

export const ToolPicker = memo(function ToolPicker({
  chosenToolName,
  color,
  onChoose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape, cellSize, padding } = useEditorLayout();
  const buttonSize = isLandscape
    ? { width: cellSize, maxHeight: cellSize * 1.5 }
    : { height: cellSize, maxWidth: cellSize * 1.5 };

  return (
    <View
      role="radiogroup"
      aria-label={t('coloring.toolGroup')}
      style={[
        styles.group,
        !isLandscape && styles.row,
        { gap: padding * 0.75 },
      ]}
    >
      {TOOL_NAMES.map(toolName => (
        <Touchable
          key={toolName}
          role="radio"
          label={t(`coloring.tools.${toolName}`)}
          aria-checked={toolName === chosenToolName}
          onPress={() => onChoose(toolName)}
          style={[
            styles.button,
            buttonSize,
            toolName === chosenToolName && styles.chosenButton,
          ]}
        >
          <ToolIcon toolName={toolName} color={color} size={cellSize * 0.82} />
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  group: { justifyContent: 'center' },
  row: { flexDirection: 'row' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.border,
    // Light in both schemes, so that a tool with dark paint stays visible.
    backgroundColor: colors.paper,
  },
  chosenButton: { borderColor: colors.text, backgroundColor: colors.yellow },
}));
