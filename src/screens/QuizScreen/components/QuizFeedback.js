import { useTranslation } from 'react-i18next';
import { SpokenMessage } from '../../../components/SpokenMessage';

export function QuizFeedback({ item, chosenIndex, language }) {
  // The text quotes an option, so one voice must be able to read all of it.
  const { t } = useTranslation(undefined, { lng: language });
  const isCorrect = chosenIndex === item.correctIndex;
  const answer = item.options[item.correctIndex];
  return (
    <SpokenMessage
      icon={isCorrect ? 'star' : 'bulb'}
      text={isCorrect ? t('quiz.correct') : t('quiz.incorrect', { answer })}
      language={language}
      variant="bodyBold"
      backgroundColor={isCorrect ? 'successSoft' : 'yellowSoft'}
      isAnnounced
    />
  );
}
