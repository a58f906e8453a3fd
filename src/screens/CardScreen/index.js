import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CardBody } from '../../components/CardBody';
import { CardLayout } from '../../components/CardLayout';
import { SpokenMessage } from '../../components/SpokenMessage';
import { recordEvent } from '../../state/analytics/analyticsThunks';
import { selectCardById } from '../../state/cards/cardsSlice';
import { downloadCardMedia } from '../../state/media/mediaThunks';
import { selectIsPreReader } from '../../state/profile/profileSlice';
import { spacing } from '../../theme';
import { Activities } from './components/Activities';
import { ColoringPreview } from './components/ColoringPreview';
import { useCardAudio } from './hooks/useCardAudio';

export function CardScreen({ navigation, route }) {
  const { cardId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const card = useSelector(state => selectCardById(state, cardId));
  const isPreReader = useSelector(selectIsPreReader);
  const { isPlaying, togglePlayback } = useCardAudio(card);

  useEffect(() => {
    dispatch(recordEvent('card_opened'));
    dispatch(downloadCardMedia([cardId]));
  }, [dispatch, cardId]);

  return (
    <CardLayout
      card={card}
      hasBackButton={false}
      pictureAction={
        card.audioFileName && (
          <Button
            variant="yellow"
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? t('card.stop') : t('card.play')}
            onPress={togglePlayback}
            style={styles.playButton}
          />
        )
      }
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
      <CardBody
        card={card}
        variant={isPreReader ? 'readingLarge' : 'reading'}
      />
      <SpokenMessage icon="sparkles-outline" text={t('card.disclaimer')} />
      {card.coloringPage && <ColoringPreview card={card} />}
      <Activities cardId={cardId} />
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  playButton: { minWidth: 160, paddingHorizontal: spacing.xl },
  exits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  exit: { flexGrow: 1 },
});
