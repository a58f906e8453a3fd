import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { recordEvent } from '../../../state/analytics/analyticsThunks';
import { spacing } from '../../../theme';

export function PlayButton({ fileName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { audioPlayback, fileStorage } = useServices();
  const { isPlaying, togglePlayback } = usePlayback(playAudio);

  function playAudio() {
    dispatch(recordEvent('audio_played'));
    return audioPlayback.playAudio(fileStorage.getFileUri(fileName));
  }

  return (
    <Button
      variant="yellow"
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? t('card.stop') : t('card.play')}
      onPress={togglePlayback}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    minWidth: 160,
    paddingHorizontal: spacing.xl,
  },
});
