import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { MascotMessage } from '../../../components/MascotMessage';
import { spacing } from '../../../theme';

export function QuizScore({ correctCount, itemCount, onDone }) {
  const { t } = useTranslation();
  return (
    <MascotMessage
      pose="cheering"
      text={t('quiz.score', { correctCount, itemCount })}
    >
      <View style={styles.stars}>
        {Array.from({ length: itemCount }, (_, index) => (
          <Icon
            key={index}
            name={index < correctCount ? 'star' : 'star-outline'}
            size={44}
            color="yellowEdge"
          />
        ))}
      </View>
      <Button
        variant="green"
        icon="checkmark"
        label={t('common.done')}
        onPress={onDone}
      />
    </MascotMessage>
  );
}

const styles = StyleSheet.create({
  stars: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
