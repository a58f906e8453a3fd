import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Tile } from '../../../components/Tile';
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
  const status = getOptionStatus(optionState);
  return (
    <View style={styles.row}>
      <Tile
        label={status === 'correct' ? t('quiz.correctOption', { text }) : text}
        isDisabled={optionState.isAnswered}
        onPress={onPress}
        testID="quiz-option"
        style={[styles.row, styles.option, styles[status]]}
      >
        <Icon size={28} {...STATUS_ICONS[status]} />
        <AppText variant="reading" style={styles.text}>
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
