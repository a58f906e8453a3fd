import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast';
import { selectDeckProgress } from '../../state/flashcards/flashcardSelectors';
import {
  markFlashcard,
  resetFlashcards,
} from '../../state/flashcards/flashcardThunks';
import { FlashcardTurn } from './components/FlashcardTurn';

export function FlashcardsScreen({ navigation, route }) {
  const { cardId: openCardId } = route.params;
  const { t } = useTranslation();
  const dispatchWithToast = useDispatchWithToast();
  const { flashcard, knownCount, totalCount } = useSelector(state =>
    selectDeckProgress(state, openCardId),
  );

  if (!flashcard) {
    return (
      <Screen title={t('flashcards.title')}>
        <MascotMessage
          pose={totalCount > 0 ? 'cheering' : 'curious'}
          text={t('flashcards.finished', { count: totalCount })}
        >
          <Button
            variant="green"
            icon="checkmark"
            label={t('common.done')}
            onPress={() => navigation.popTo('Card', route.params)}
          />
          {totalCount > 0 && (
            <Button
              variant="surface"
              icon="refresh"
              label={t('flashcards.reset')}
              onPress={() => dispatchWithToast(resetFlashcards())}
            />
          )}
        </MascotMessage>
      </Screen>
    );
  }
  return (
    <Screen title={t('flashcards.title')}>
      <ProgressBar
        label={t('flashcards.progress', { knownCount, totalCount })}
        fraction={knownCount / totalCount}
      />
      <FlashcardTurn
        key={`${flashcard.id}:${flashcard.lastSeenAt}`}
        flashcard={flashcard}
        onMark={isKnown =>
          dispatchWithToast(markFlashcard({ flashcard, isKnown, openCardId }))
        }
      />
    </Screen>
  );
}
