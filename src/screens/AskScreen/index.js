import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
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
import { SendBar } from './components/SendBar';
import { useResultNavigation } from './hooks/useResultNavigation';

export function AskScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isLandscapePhone, isNarrow } = useLayout();
  const isPreReader = useSelector(selectIsPreReader);
  const { draftText, isGeneratingCard } = useSelector(selectAsk);
  const draftErrorCode = useSelector(selectDraftErrorCode);
  const messageCode = useClockSelector(state =>
    selectAskMessageCode(state, Date.now()),
  );
  const [mode, setMode] = useState(isPreReader ? 'pick' : 'type');
  const [topicId, setTopicId] = useState(null);
  const [pickedText, setPickedText] = useState(null);
  const isNavigating = useResultNavigation();
  const screenProps = { title: t('ask.title'), headerAction: <HelpButton /> };
  const isWaiting = isGeneratingCard || isNavigating;
  const isTyping = mode === 'type';
  const canSend = isTyping ? !draftErrorCode : pickedText !== null;

  function changeTopic(nextTopicId) {
    setTopicId(nextTopicId);
    setPickedText(null);
  }

  function submitQuestion() {
    if (canSend) {
      dispatch(askQuestion(isTyping ? draftText : pickedText));
      setPickedText(null);
    }
  }

  // The keys reset the scroll position.
  if (isWaiting || messageCode) {
    return (
      <Screen key="message" {...screenProps}>
        {isWaiting ? <GenerationProgress /> : <AskMessage code={messageCode} />}
      </Screen>
    );
  }

  const sendBar = (isTyping || topicId !== null) && (
    <SendBar
      canSend={canSend}
      hasTopicsButton={!isTyping}
      onSend={submitQuestion}
      onShowTopics={() => changeTopic(null)}
    />
  );
  // On a small screen, the keyboard and a pinned bar would hide the field.
  const isSendBarInline = isTyping && (isLandscapePhone || isNarrow);
  return (
    <Screen
      key={topicId}
      {...screenProps}
      contentWidth={isTyping ? 'list' : 'wide'}
      footer={!isSendBarInline && sendBar}
    >
      <Tabs
        tabs={[
          { id: 'pick', label: t('ask.pick'), icon: 'images' },
          { id: 'type', label: t('ask.type'), icon: 'pencil' },
        ]}
        selectedId={mode}
        onSelect={setMode}
      />
      {isTyping ? (
        <QuestionField onSubmit={submitQuestion} />
      ) : (
        <QuestionPicker
          topicId={topicId}
          pickedText={pickedText}
          onTopicChange={changeTopic}
          onPick={setPickedText}
        />
      )}
      {isSendBarInline && sendBar}
      <SpokenMessage icon="eye-outline" text={t('ask.parentCanSee')} />
    </Screen>
  );
}
