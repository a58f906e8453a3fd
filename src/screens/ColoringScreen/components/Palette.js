import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii } from '../../../theme';
import { splitIntoBatches } from '../../../utils/arrays';
import { PALETTE } from '../../../utils/coloring/palette';
import { useEditorLayout } from '../hooks/useEditorLayout';

function Swatch({ colorName, size, isChosen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={t(`coloring.colors.${colorName}`)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[!isChosen && styles.inset, { width: size, height: size }]}
    >
      <View
        style={[
          styles.swatch,
          isChosen && styles.chosenSwatch,
          { backgroundColor: PALETTE[colorName] },
        ]}
      >
        {isChosen && (
          <View style={styles.checkmark}>
            <Icon name="checkmark-sharp" size={18} color="ink" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export const Palette = memo(function Palette({ chosenColor, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape, cellSize, paletteLineCount } = useEditorLayout();

  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('coloring.colorGroup')}
      horizontal={!isLandscape}
      bounces={false}
      style={styles.palette}
      contentContainerStyle={styles.content}
    >
      {splitIntoBatches(Object.keys(PALETTE), paletteLineCount).map(
        colorNames => (
          <View key={colorNames[0]} style={isLandscape && styles.row}>
            {colorNames.map(colorName => (
              <Swatch
                key={colorName}
                colorName={colorName}
                size={cellSize}
                isChosen={PALETTE[colorName] === chosenColor}
                onPress={() => onChoose(PALETTE[colorName])}
              />
            ))}
          </View>
        ),
      )}
    </ScrollView>
  );
});

const useStyles = createStylesHook(colors => ({
  palette: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'space-around' },
  row: { flexDirection: 'row' },
  inset: { padding: 5 },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    // Translucent gray outlines both white on a light and black on a dark surface.
    borderColor: 'rgba(128, 128, 160, 0.45)',
  },
  chosenSwatch: { borderWidth: 3, borderColor: colors.text },
  checkmark: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
  },
}));
