import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { selectCatalogTopics } from '../../../state/ask/askSelectors';
import { spacing } from '../../../theme';
import { splitIntoBatches } from '../../../utils/arrays';
import { PickerTile } from './PickerTile';

function getTopicColumnCount({ isLandscape, isLandscapePhone }) {
  if (isLandscapePhone) {
    return 6;
  }
  return isLandscape ? 3 : 2;
}

function getQuestionColumnCount({ isNarrow, isLandscapePhone }) {
  if (isNarrow) {
    return 1;
  }
  return isLandscapePhone ? 4 : 2;
}

function TileGrid({ columnCount, children }) {
  return splitIntoBatches(children, columnCount).map(tiles => (
    <View key={tiles[0].key} style={styles.row}>
      {tiles}
    </View>
  ));
}

export function QuestionPicker({ pickedText, onPick }) {
  const { t, i18n } = useTranslation();
  const { textToSpeech } = useServices();
  const layout = useLayout();
  const topics = useSelector(selectCatalogTopics);
  const [openTopic, setOpenTopic] = useState(() =>
    topics.find(({ questions }) =>
      questions.some(question => question.text === pickedText),
    ),
  );

  // A device without a voice must still pick, with no error on each tap.
  function speakText(text) {
    Promise.allSettled([textToSpeech.speakText(text, i18n.language)]);
  }

  function handleTopicPress(topic) {
    setOpenTopic(topic);
    speakText(topic.name);
  }

  function handleQuestionPress(question) {
    onPick(question.text);
    speakText(question.text);
  }

  function closeTopic() {
    setOpenTopic(undefined);
    onPick(null);
  }

  if (!openTopic) {
    return (
      <View style={styles.grid}>
        <TileGrid columnCount={getTopicColumnCount(layout)}>
          {topics.map(topic => (
            <PickerTile
              key={topic.id}
              pictureId={topic.id}
              label={topic.name}
              textVariant={layout.isTablet ? 'title' : 'heading'}
              onPress={() => handleTopicPress(topic)}
            />
          ))}
        </TileGrid>
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      <View role="radiogroup" aria-label={openTopic.name} style={styles.grid}>
        <TileGrid columnCount={getQuestionColumnCount(layout)}>
          {openTopic.questions.map(question => (
            <PickerTile
              key={question.id}
              role="radio"
              pictureId={question.id}
              label={question.text}
              textVariant={layout.isTablet ? 'reading' : 'bodyBold'}
              isHorizontal={layout.isNarrow}
              isChecked={question.text === pickedText}
              onPress={() => handleQuestionPress(question)}
            />
          ))}
        </TileGrid>
      </View>
      <Button
        variant="surface"
        icon="grid"
        label={t('ask.allTopics')}
        onPress={closeTopic}
        style={styles.topicsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  topicsButton: { alignSelf: 'center', paddingHorizontal: spacing.xxl },
});
