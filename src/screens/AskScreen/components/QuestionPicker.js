import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { selectCatalogTopics } from '../../../state/ask/askSelectors';
import { spacing } from '../../../theme';
import { splitIntoBatches } from '../../../utils/arrays';
import { PickerTile } from './PickerTile';

const TOPIC_COLORS = [
  'primarySoft',
  'highlight',
  'violetSoft',
  'dangerSoft',
  'primarySoft',
  'successSoft',
];

function getTopicColumnCount({ isLandscape, isVeryNarrow }) {
  if (isVeryNarrow) {
    return 1;
  }
  return isLandscape ? 3 : 2;
}

function TileGrid({ columnCount, children }) {
  return splitIntoBatches(children, columnCount).map(tiles => (
    <View key={tiles[0].key} style={styles.row}>
      {tiles}
    </View>
  ));
}

export function QuestionPicker({ topicId, pickedText, onTopicChange, onPick }) {
  const { i18n } = useTranslation();
  const { textToSpeech } = useServices();
  const layout = useLayout();
  const topics = useSelector(selectCatalogTopics);
  const openTopic = topics.find(topic => topic.id === topicId);

  // Back leaves the open topic first, and Ask only from the list of topics.
  usePreventRemove(topicId !== null, () => onTopicChange(null));

  // A device without a voice must still pick, with no error on each tap.
  function speakText(text) {
    Promise.allSettled([textToSpeech.speakText(text, i18n.language)]);
  }

  function handleTopicPress(topic) {
    onTopicChange(topic.id);
    speakText(topic.name);
  }

  function handleQuestionPress(question) {
    onPick(question.text);
    speakText(question.text);
  }

  if (!openTopic) {
    return (
      <View style={styles.grid}>
        <TileGrid columnCount={getTopicColumnCount(layout)}>
          {topics.map((topic, index) => (
            <PickerTile
              key={topic.id}
              pictureId={topic.id}
              label={topic.name}
              backgroundColor={TOPIC_COLORS[index]}
              textVariant={layout.isTablet ? 'title' : 'heading'}
              isHorizontal={layout.isVeryNarrow || layout.isLandscapePhone}
              onPress={() => handleTopicPress(topic)}
            />
          ))}
        </TileGrid>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={openTopic.name} style={styles.grid}>
      <TileGrid columnCount={layout.isNarrow ? 1 : 2}>
        {openTopic.questions.map(question => (
          <PickerTile
            key={question.id}
            role="radio"
            pictureId={question.id}
            label={question.text}
            textVariant={layout.isTablet ? 'readingLarge' : 'bodyBold'}
            isHorizontal={layout.isNarrow || layout.isLandscapePhone}
            isChecked={question.text === pickedText}
            onPress={() => handleQuestionPress(question)}
          />
        ))}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
