import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawingAnimation } from '../../../components/DrawingAnimation';
import { SpokenMessage } from '../../../components/SpokenMessage';
import { useLayout } from '../../../hooks/useLayout';
import { SentQuestion } from './SentQuestion';

const MAX_ANIMATION_WIDTH = 470;

export function GenerationProgress() {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  return (
    <>
      <View style={styles.animation}>
        <DrawingAnimation
          width={Math.min(width * 0.85, height * 0.6, MAX_ANIMATION_WIDTH)}
        />
      </View>
      <SpokenMessage
        text={t('ask.generating')}
        variant="reading"
        backgroundColor="surface"
        isAnnounced
      />
      <SentQuestion />
    </>
  );
}

const styles = StyleSheet.create({
  animation: { alignItems: 'center' },
});
