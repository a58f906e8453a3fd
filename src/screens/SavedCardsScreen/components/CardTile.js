import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Mascot } from '../../../components/Mascot';
import { StoredImage } from '../../../components/StoredImage';
import { Tile } from '../../../components/Tile';
import { createStylesHook, radii, spacing } from '../../../theme';

export function CardTile({ card }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Tile
      label={card.title}
      testID="saved-card"
      onPress={() => navigation.navigate('Card', { cardId: card.id })}
      style={styles.tile}
    >
      <View style={styles.frame}>
        {card.imageFileName ? (
          <StoredImage fileName={card.imageFileName} style={styles.picture} />
        ) : (
          <Mascot pose="curious" size={88} />
        )}
        {card.coloringPage && (
          <StoredImage
            fileName={card.coloringPage.renderedFileName}
            style={styles.drawing}
          />
        )}
      </View>
      <AppText variant="bodyBold" isCentered numberOfLines={3}>
        {card.title}
      </AppText>
    </Tile>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { flexGrow: 1, gap: spacing.sm, margin: 6, padding: spacing.sm },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.violetSoft,
  },
  picture: { width: '100%', height: '100%' },
  drawing: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: '40%',
    height: '40%',
    borderWidth: 2,
    borderColor: colors.paper,
    borderRadius: radii.sm,
  },
}));
