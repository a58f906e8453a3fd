import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CardBody } from '../../components/CardBody';
import { CardPicture } from '../../components/CardPicture';
import { Screen } from '../../components/Screen';
import { SpokenMessage } from '../../components/SpokenMessage';
import { useLayout } from '../../hooks/useLayout';
import { recordEvent } from '../../state/analytics/analyticsThunks';
import { selectCardById } from '../../state/cards/cardsSlice';
import { downloadCardMedia } from '../../state/media/mediaThunks';
import { selectIsPreReader } from '../../state/profile/profileSlice';
import { spacing } from '../../theme';
import { Activities } from './components/Activities';
import { ColoringPreview } from './components/ColoringPreview';
import { PlayButton } from './components/PlayButton';

export function CardScreen({ navigation, route }) {
  const { cardId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const card = useSelector(state => selectCardById(state, cardId));
  const isPreReader = useSelector(selectIsPreReader);
  const { width, height, isLandscape } = useLayout();
  const pictureSize = isLandscape
    ? Math.min(width * 0.38, height * 0.5)
    : Math.min(width - 2 * spacing.lg, height * 0.425);

  useEffect(() => {
    dispatch(recordEvent('card_opened'));
    dispatch(downloadCardMedia([cardId]));
  }, [dispatch, cardId]);

  return (
    <Screen
      title={card.title}
      hasBackButton={false}
      contentWidth={isLandscape ? 'wide' : 'reading'}
      footer={
        <View style={styles.exits}>
          <Button
            variant="surface"
            icon="albums"
            label={t('card.savedCards')}
            onPress={() => navigation.popTo('SavedCards')}
            style={styles.exit}
          />
          <Button
            variant="green"
            icon="checkmark"
            label={t('common.done')}
            onPress={() => navigation.popTo('ChildHome')}
            style={styles.exit}
          />
        </View>
      }
    >
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={[styles.picture, !isLandscape && styles.centered]}>
          <CardPicture card={card} size={pictureSize} />
          {card.audioFileName && <PlayButton fileName={card.audioFileName} />}
        </View>
        <View style={[styles.column, isLandscape && styles.textColumn]}>
          <CardBody
            card={card}
            variant={isPreReader ? 'readingLarge' : 'reading'}
          />
          <SpokenMessage icon="sparkles-outline" text={t('card.disclaimer')} />
          {card.coloringPage && <ColoringPreview card={card} />}
          <Activities cardId={cardId} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  column: { gap: spacing.lg },
  textColumn: { flex: 1 },
  // Reserves the play button's room, so the text does not move when it appears.
  picture: { paddingBottom: spacing.xl },
  centered: { alignSelf: 'center' },
  exits: { flexDirection: 'row', gap: spacing.md },
  exit: { flexGrow: 1, flexShrink: 1 },
});
