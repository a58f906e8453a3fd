import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, radii, spacing } from '../../../theme';

const FLIP_DURATION_MS = 400;
const MAX_SHORT_TERM_LENGTH = 10;

function Face({ targetDegrees, style, children }) {
  const styles = useStyles();
  const { height } = useLayout();
  const degrees = useDerivedValue(() =>
    withTiming(targetDegrees, { duration: FLIP_DURATION_MS }),
  );
  // backfaceVisibility is unreliable on Android.
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(degrees.value) < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${degrees.value}deg` }],
  }));
  return (
    <Animated.View
      aria-hidden={targetDegrees !== 0}
      style={[styles.face, { minHeight: height * 0.45 }, style, rotationStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function FlashcardFaces({ flashcard, isFlipped }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const isTermTooWide =
    isNarrow && flashcard.term.length > MAX_SHORT_TERM_LENGTH;
  return (
    <>
      <Face targetDegrees={isFlipped ? 180 : 0} style={styles.front}>
        <AppText variant={isTermTooWide ? 'readingLarge' : 'word'} isCentered>
          {flashcard.term}
        </AppText>
        <AppText color="textSecondary" isCentered>
          <Icon name="sync" size={16} color="textSecondary" />{' '}
          {t('flashcards.flipHint')}
        </AppText>
      </Face>
      <Face targetDegrees={isFlipped ? 0 : -180} style={styles.back}>
        <AppText variant={isNarrow ? 'reading' : 'readingLarge'} isCentered>
          {flashcard.definition}
        </AppText>
      </Face>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  face: {
    width: '100%',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: 72,
    borderWidth: 2,
    borderBottomWidth: 6,
    borderRadius: radii.lg,
  },
  front: { borderColor: colors.yellowEdge, backgroundColor: colors.highlight },
  // Overlaps the front within the row, so both take the taller one's height.
  back: {
    marginLeft: '-100%',
    borderColor: colors.violet,
    backgroundColor: colors.surface,
  },
}));
