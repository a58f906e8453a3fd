import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ParentMessage } from '../../components/ParentMessage';
import { Screen } from '../../components/Screen';
import {
  selectQuestionsNewestFirst,
  selectUndeletedQuestions,
} from '../../state/questions/questionsSlice';
import { contentWidths, spacing } from '../../theme';
import { DeletionDialog } from './components/DeletionDialog';
import { HistoryRow } from './components/HistoryRow';

export function HistoryScreen() {
  const { t } = useTranslation();
  const questions = useSelector(selectQuestionsNewestFirst);
  const undeletedQuestions = useSelector(selectUndeletedQuestions);
  const [questionsToDelete, setQuestionsToDelete] = useState(null);

  if (questions.length === 0) {
    return (
      <Screen title={t('history.title')} isCentered>
        <ParentMessage
          pose="curious"
          title={t('history.emptyTitle')}
          text={t('history.emptyText')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <View style={styles.column}>
        <View style={styles.summary}>
          <AppText variant="label" color="textSecondary">
            {t('history.questionCount', { count: undeletedQuestions.length })}
          </AppText>
          <Button
            variant="danger"
            label={t('history.deleteAll')}
            isDisabled={undeletedQuestions.length === 0}
            onPress={() => setQuestionsToDelete(undeletedQuestions)}
          />
        </View>
        <FlashList
          data={questions}
          keyExtractor={question => question.id}
          renderItem={({ item: question }) => (
            <HistoryRow
              question={question}
              onDelete={() => setQuestionsToDelete([question])}
            />
          )}
        />
      </View>
      {questionsToDelete && (
        <DeletionDialog
          questions={questionsToDelete}
          onClose={() => setQuestionsToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: contentWidths.list,
    alignSelf: 'center',
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
