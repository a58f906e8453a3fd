import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { CardPicture } from '../../components/CardPicture';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SpokenMessage } from '../../components/SpokenMessage';
import { useLayout } from '../../hooks/useLayout';
import { selectCardById } from '../../state/cards/cardsSlice';
import { contentWidths, spacing } from '../../theme';
import { QuizFeedback } from './components/QuizFeedback';
import { QuizOption } from './components/QuizOption';
import { QuizScore } from './components/QuizScore';
import { useQuiz } from './hooks/useQuiz';

export function QuizScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { width, height, isShort, isTablet, isLandscape, isLandscapePhone } =
    useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const card = useSelector(state => selectCardById(state, route.params.cardId));
  const { itemIndex, chosenIndex, correctCount, chooseOption, showNextItem } =
    useQuiz(card.quiz);
  const item = card.quiz[itemIndex];
  const itemCount = card.quiz.length;
  const isAnswered = chosenIndex !== undefined;

  function scrollToFeedback() {
    scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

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

  const feedback = (
    <QuizFeedback
      item={item}
      chosenIndex={chosenIndex}
      language={card.language}
      onNext={showNextItem}
    />
  );
  return (
    <Screen
      key={itemIndex}
      title={t('quiz.title')}
      contentWidth={isLandscape ? 'wide' : 'list'}
      scrollViewRef={scrollViewRef}
    >
      <ProgressBar
        label={t('quiz.progress', { itemNumber: itemIndex + 1, itemCount })}
        fraction={(itemIndex + 1) / itemCount}
      />
      <View style={[styles.item, isLandscape && styles.row]}>
        <View style={[styles.column, isLandscape && styles.half]}>
          {!isShort && (
            <CardPicture
              card={card}
              size={isTablet ? Math.max(width, height) * 0.31 : height * 0.14}
            />
          )}
          {isLandscapePhone && isAnswered ? (
            feedback
          ) : (
            <SpokenMessage
              text={item.prompt}
              language={card.language}
              variant={isShort ? 'reading' : 'readingLarge'}
              backgroundColor="violetSoft"
              isAnnounced
            />
          )}
        </View>
        <View style={[styles.column, isLandscape && styles.half]}>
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
        </View>
      </View>
      {isAnswered && !isLandscapePhone && (
        <View onLayout={scrollToFeedback} style={styles.feedback}>
          {feedback}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  column: { gap: spacing.md },
  half: { flex: 1 },
  feedback: {
    width: '100%',
    maxWidth: contentWidths.list,
    alignSelf: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
  },
});
