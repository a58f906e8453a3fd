import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SpokenMessage } from '../../../components/SpokenMessage';

export function QuizFeedback({ item, chosenIndex, language, onNext }) {
  const { t } = useTranslation();
  const isCorrect = chosenIndex === item.correctIndex;
  const answer = item.options[item.correctIndex];
  // The text quotes an option, so one voice must be able to read all of it.
  const text = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect', {
    answer,
    lng: language,
  });
  return (
    <>
      <SpokenMessage
        icon={isCorrect ? 'star' : 'bulb'}
        text={text}
        language={language}
        variant="reading"
        backgroundColor={isCorrect ? 'successSoft' : 'highlight'}
        isAnnounced
      />
      <Button
        variant="yellow"
        icon="arrow-forward"
        label={t('common.next')}
        onPress={onNext}
      />
    </>
  );
}
