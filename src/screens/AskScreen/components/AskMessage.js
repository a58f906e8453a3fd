import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { MascotMessage } from '../../../components/MascotMessage';
import { askResultCleared } from '../../../state/ask/askSlice';
import { retryQuestion } from '../../../state/ask/askThunks';
import { SentQuestion } from './SentQuestion';

const BLOCKER_POSES = {
  consent_required: 'caring',
  invalid_token: 'caring',
  offline: 'curious',
  limit: 'sleeping',
  too_many_rejections: 'sleeping',
  too_many_guest_questions: 'sleeping',
};
const REJECTION_CODES = ['unsafe', 'unclear', 'question_empty'];

export function AskMessage({ code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const text = t([`ask.messages.${code}`, 'ask.messages.unknown']);

  function returnToQuestion() {
    dispatch(askResultCleared());
  }

  if (code in BLOCKER_POSES) {
    return (
      <MascotMessage pose={BLOCKER_POSES[code]} text={text}>
        <Button
          variant="surface"
          icon="albums"
          label={t('savedCards.title')}
          onPress={() => navigation.popTo('SavedCards')}
        />
      </MascotMessage>
    );
  }
  if (REJECTION_CODES.includes(code)) {
    return (
      <MascotMessage pose="curious" text={text}>
        <Button
          variant="yellow"
          icon="checkmark"
          label={t('common.ok')}
          onPress={returnToQuestion}
        />
      </MascotMessage>
    );
  }
  return (
    <MascotMessage pose="caring" text={text}>
      <SentQuestion />
      <Button
        variant="yellow"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => dispatch(retryQuestion())}
      />
      <Button
        variant="surface"
        icon="pencil"
        label={t('ask.changeQuestion')}
        onPress={returnToQuestion}
      />
    </MascotMessage>
  );
}
