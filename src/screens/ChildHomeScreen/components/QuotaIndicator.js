import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { selectRemainingQuestionCount } from '../../../state/quota/quotaSlice';
import { spacing } from '../../../theme';

// One leaf for each question, for a child who cannot read numbers.
function describeQuota(count, t) {
  if (count === null) {
    const text = t('home.unlimited');
    return { icons: ['infinite'], text, spokenText: text };
  }
  return {
    icons: count === 0 ? ['moon'] : Array(count).fill('leaf'),
    text: t('home.remaining', { count }),
    spokenText: t('home.remainingSpoken', { count }),
  };
}

export function QuotaIndicator() {
  const { t } = useTranslation();
  const remainingQuestionCount = useClockSelector(state =>
    selectRemainingQuestionCount(state, Date.now()),
  );
  const { icons, text, spokenText } = describeQuota(remainingQuestionCount, t);

  return (
    <View style={styles.indicator}>
      <View style={styles.icons}>
        {icons.map((icon, index) => (
          <Icon key={index} name={icon} size={22} color="success" />
        ))}
      </View>
      <AppText variant="reading" style={styles.text}>
        {text}
      </AppText>
      <SpeakerButton text={spokenText} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  icons: { flexDirection: 'row' },
  text: { flexShrink: 1 },
});
