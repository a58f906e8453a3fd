import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Mascot } from '../../../components/Mascot';
import { SpokenMessage } from '../../../components/SpokenMessage';
import { TextField } from '../../../components/TextField';
import { MAX_QUESTION_LENGTH } from '../../../config/limits';
import { useLayout } from '../../../hooks/useLayout';
import {
  selectDraftCharacterCount,
  selectDraftErrorCode,
} from '../../../state/ask/askSelectors';
import { draftChanged, selectAsk } from '../../../state/ask/askSlice';
import { spacing } from '../../../theme';

export function QuestionField({ onSubmit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { height, isShort, isNarrow } = useLayout();
  const { draftText } = useSelector(selectAsk);
  const characterCount = useSelector(selectDraftCharacterCount);
  const isTooLong = useSelector(selectDraftErrorCode) === 'question_too_long';

  return (
    <View style={styles.container}>
      <TextField
        label={t('ask.fieldLabel')}
        placeholder={t('ask.placeholder')}
        value={draftText}
        onChangeText={text => dispatch(draftChanged(text))}
        variant="readingLarge"
        multiline
        autoComplete="off"
        enterKeyHint="send"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={onSubmit}
        style={[styles.input, { minHeight: height * 0.2 }]}
      />
      <AppText
        variant="caption"
        color={isTooLong ? 'danger' : 'textSecondary'}
        style={styles.counter}
      >
        {`${characterCount} / ${MAX_QUESTION_LENGTH}`}
      </AppText>
      {isTooLong && (
        <SpokenMessage
          icon="cut"
          text={t('ask.messages.question_too_long')}
          backgroundColor="highlight"
          isAnnounced
        />
      )}
      {!isShort && !isNarrow && !isTooLong && (
        <View style={styles.mascot}>
          <Mascot pose="curious" size={height * 0.16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xs },
  input: {
    paddingTop: spacing.md,
    verticalAlign: 'top',
  },
  counter: { textAlign: 'right' },
  mascot: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
