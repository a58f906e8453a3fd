import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SpokenMessage } from '../../components/SpokenMessage';
import { Tabs } from '../../components/Tabs';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useLayout } from '../../hooks/useLayout';
import {
  selectAskMessageCode,
  selectDraftErrorCode,
} from '../../state/ask/askSelectors';
import { selectAsk } from '../../state/ask/askSlice';
import { askQuestion } from '../../state/ask/askThunks';
import { selectIsPreReader } from '../../state/profile/profileSlice';
import { AskMessage } from './components/AskMessage';
import { GenerationProgress } from './components/GenerationProgress';
import { HelpButton } from './components/HelpButton';
import { QuestionField } from './components/QuestionField';
import { QuestionPicker } from './components/QuestionPicker';
import { useResultNavigation } from './hooks/useResultNavigation';

export function AskScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isLandscapePhone } = useLayout();
  const isPreReader = useSelector(selectIsPreReader);
  const { draftText, isGeneratingCard } = useSelector(selectAsk);
  const draftErrorCode = useSelector(selectDraftErrorCode);
  const messageCode = useClockSelector(state =>
    selectAskMessageCode(state, Date.now()),
  );
  const [mode, setMode] = useState(isPreReader ? 'pick' : 'type');
  const [pickedText, setPickedText] = useState(null);
  const isNavigating = useResultNavigation();
  const screenProps = { title: t('ask.title'), headerAction: <HelpButton /> };
  const canSend = mode === 'pick' ? pickedText !== null : !draftErrorCode;

  function submitQuestion() {
    if (canSend) {
      dispatch(askQuestion(mode === 'pick' ? pickedText : draftText));
      setPickedText(null);
    }
  }

  if (isGeneratingCard || isNavigating) {
    return (
      <Screen {...screenProps} contentWidth="form" isCentered>
        <GenerationProgress />
      </Screen>
    );
  }
  if (messageCode) {
    return (
      <Screen {...screenProps}>
        <AskMessage code={messageCode} />
      </Screen>
    );
  }

  // In landscape, a phone's keyboard and a pinned button would hide the field.
  const isSendButtonPinned = mode === 'pick' || !isLandscapePhone;
  const sendButton = (
    <Button
      variant="yellow"
      icon="paper-plane"
      label={t('ask.send')}
      isDisabled={!canSend}
      onPress={submitQuestion}
    />
  );
  return (
    <Screen
      {...screenProps}
      contentWidth={mode === 'pick' ? 'wide' : 'list'}
      footer={isSendButtonPinned && sendButton}
    >
      <Tabs
        tabs={[
          { id: 'pick', label: t('ask.pick'), icon: 'images' },
          { id: 'type', label: t('ask.type'), icon: 'pencil' },
        ]}
        selectedId={mode}
        onSelect={setMode}
      />
      {mode === 'pick' ? (
        <QuestionPicker pickedText={pickedText} onPick={setPickedText} />
      ) : (
        <QuestionField onSubmit={submitQuestion} />
      )}
      {!isSendButtonPinned && sendButton}
      <SpokenMessage icon="eye-outline" text={t('ask.parentCanSee')} />
    </Screen>
  );
}
