import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { FlashcardFaces } from './FlashcardFaces';

export function FlashcardTurn({ flashcard, onMark }) {
  const { t } = useTranslation();
  const { isLandscapePhone } = useLayout();
  const [flipCount, setFlipCount] = useState(0);
  const isFlipped = flipCount % 2 === 1;
  const visibleText = isFlipped ? flashcard.definition : flashcard.term;
  useAnnouncement(visibleText);

  return (
    <View style={[styles.turn, isLandscapePhone && styles.row]}>
      <View style={isLandscapePhone && styles.wideCard}>
        <Touchable
          label={visibleText}
          accessibilityLanguage={flashcard.language}
          accessibilityHint={t('flashcards.flipHint')}
          onPress={() => setFlipCount(flipCount + 1)}
          testID="flashcard"
          style={styles.faces}
        >
          <FlashcardFaces flashcard={flashcard} isFlipped={isFlipped} />
        </Touchable>
        <SpeakerButton
          key={visibleText}
          text={visibleText}
          language={flashcard.language}
          style={styles.speaker}
        />
      </View>
      <View style={[styles.answers, !isLandscapePhone && styles.answerRow]}>
        <Button
          variant="surface"
          icon="refresh"
          label={t('flashcards.again')}
          isDisabled={flipCount === 0}
          onPress={() => onMark(false)}
          style={styles.answer}
        />
        <Button
          variant="green"
          icon="checkmark"
          label={t('flashcards.known')}
          isDisabled={flipCount === 0}
          onPress={() => onMark(true)}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  wideCard: { flex: 1 },
  faces: { flexDirection: 'row' },
  speaker: { position: 'absolute', top: spacing.md, right: spacing.md },
  answers: { gap: spacing.md },
  answerRow: { flexDirection: 'row', flexWrap: 'wrap' },
  answer: { flexGrow: 1 },
});
