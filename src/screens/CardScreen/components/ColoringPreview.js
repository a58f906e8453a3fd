import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StoredImage } from '../../../components/StoredImage';
import { Tile } from '../../../components/Tile';
import { radii, spacing } from '../../../theme';

/** Opens without a subscription too: the page is then read-only. */
export function ColoringPreview({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      label={t('card.drawing')}
      onPress={() => navigation.navigate('Coloring', { cardId: card.id })}
      style={styles.tile}
    >
      <StoredImage
        fileName={card.coloringPage.renderedFileName}
        style={styles.drawing}
      />
      <AppText variant="heading" isCentered style={styles.label}>
        {t('card.drawing')}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  drawing: { width: 150, height: 150, borderRadius: radii.md },
  label: { flex: 1 },
});
