import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';
import { CardPicture } from './CardPicture';
import { Screen } from './Screen';

/**
 * A screen with a card's picture above `children`. In landscape the picture
 * stays beside them while they scroll. pictureAction overlaps its lower edge.
 */
export function CardLayout({ card, pictureAction, children, ...screenProps }) {
  const { width, height, isLandscape, isTablet } = useLayout();
  const pictureSize = isLandscape
    ? Math.min(width * 0.42, height * (isTablet ? 0.58 : 0.46))
    : Math.min(width - 2 * spacing.lg, height * 0.425);
  const picture = (
    <View style={styles.picture}>
      <CardPicture card={card} size={pictureSize} />
      <View style={styles.pictureAction}>{pictureAction}</View>
    </View>
  );

  return (
    <Screen
      title={card.title}
      contentWidth="reading"
      isScrollable={!isLandscape}
      {...screenProps}
    >
      {isLandscape ? (
        <View style={[styles.row, isTablet && styles.tabletRow]}>
          {picture}
          <ScrollView contentContainerStyle={styles.column}>
            {children}
          </ScrollView>
        </View>
      ) : (
        <>
          {picture}
          {children}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingLeft: spacing.lg },
  tabletRow: {
    gap: spacing.lg,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.lg,
  },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  // Always padded, so that the text does not move when pictureAction appears.
  picture: { alignSelf: 'center', paddingBottom: spacing.xl },
  pictureAction: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
