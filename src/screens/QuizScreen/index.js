import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CardPicture } from '../../components/CardPicture';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SpokenMessage } from '../../components/SpokenMessage';
import { useLayout } from '../../hooks/useLayout';
import { selectCardById } from '../../state/cards/cardsSlice';
import { QuizFeedback } from './components/QuizFeedback';
import { QuizOption } from './components/QuizOption';
import { QuizScore } from './components/QuizScore';
import { useQuiz } from './hooks/useQuiz';

export function QuizScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { height, isShort, isTablet } = useLayout();
  const card = useSelector(state => selectCardById(state, route.params.cardId));
  const { itemIndex, chosenIndex, correctCount, chooseOption, showNextItem } =
    useQuiz(card.quiz);
  const item = card.quiz[itemIndex];
  const itemCount = card.quiz.length;
  const isAnswered = chosenIndex !== undefined;

  if (!item) {
    return (
      <Screen title={t('quiz.title')}>
        <QuizScore
          correctCount={correctCount}
          itemCount={itemCount}
          onDone={() => navigation.popTo('Card', route.params)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={itemIndex}
      title={t('quiz.title')}
      footer={
        isAnswered && (
          <>
            <QuizFeedback
              item={item}
              chosenIndex={chosenIndex}
              language={card.language}
            />
            <Button
              variant="yellow"
              icon="arrow-forward"
              label={t('common.next')}
              onPress={showNextItem}
            />
          </>
        )
      }
    >
      <ProgressBar
        label={t('quiz.progress', { itemNumber: itemIndex + 1, itemCount })}
        fraction={(itemIndex + 1) / itemCount}
      />
      {!isShort && (
        <CardPicture card={card} size={height * (isTablet ? 0.18 : 0.14)} />
      )}
      <SpokenMessage
        text={item.prompt}
        language={card.language}
        variant={isShort ? 'reading' : 'readingLarge'}
        backgroundColor="violetSoft"
        isAnnounced
      />
      {item.options.map((option, optionIndex) => (
        <QuizOption
          key={option}
          text={option}
          language={card.language}
          isAnswered={isAnswered}
          isChosen={optionIndex === chosenIndex}
          isCorrect={optionIndex === item.correctIndex}
          onPress={() => chooseOption(optionIndex)}
        />
      ))}
    </Screen>
  );
}
