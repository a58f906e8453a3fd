import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Tile } from '../../../components/Tile';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, spacing } from '../../../theme';

const STATUS_ICONS = {
  neutral: { name: 'ellipse-outline', color: 'inputBorder' },
  correct: { name: 'checkmark-circle', color: 'success' },
  incorrect: { name: 'close-circle', color: 'textSecondary' },
};

function getOptionStatus({ isAnswered, isChosen, isCorrect }) {
  if (isAnswered && isCorrect) {
    return 'correct';
  }
  return isChosen ? 'incorrect' : 'neutral';
}

export function QuizOption({ text, language, onPress, ...optionState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayout();
  const status = getOptionStatus(optionState);
  return (
    <View style={styles.row}>
      <Tile
        label={status === 'correct' ? t('quiz.correctOption', { text }) : text}
        accessibilityLanguage={language}
        isDisabled={optionState.isAnswered}
        onPress={onPress}
        testID="quiz-option"
        style={[
          styles.row,
          styles.option,
          isTablet && styles.tabletOption,
          styles[status],
        ]}
      >
        <Icon size={28} {...STATUS_ICONS[status]} />
        <AppText
          variant={isTablet ? 'readingLarge' : 'reading'}
          style={styles.text}
        >
          {text}
        </AppText>
      </Tile>
      <SpeakerButton text={text} language={language} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: { flex: 1, padding: spacing.md },
  tabletOption: { padding: spacing.lg },
  correct: {
    borderColor: colors.greenEdge,
    backgroundColor: colors.successSoft,
  },
  incorrect: {
    borderColor: colors.yellowEdge,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
}));
