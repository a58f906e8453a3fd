import { useTranslation } from 'react-i18next';
import { usePlayback } from '../hooks/usePlayback';
import { useServices } from '../hooks/useServices';
import { IconButton } from './IconButton';

/**
 * The device's voice may use the network, so `text` is never the child's name
 * or a typed question.
 */
export function SpeakerButton({ text, language, ...iconButtonProps }) {
  const { t, i18n } = useTranslation();
  const { textToSpeech } = useServices();
  const { isPlaying, togglePlayback } = usePlayback(speakText);

  function speakText() {
    return textToSpeech.speakText(text, language ?? i18n.language);
  }

  return (
    <IconButton
      icon={isPlaying ? 'stop' : 'volume-high'}
      label={isPlaying ? t('common.stopReading') : t('common.readAloud')}
      onPress={togglePlayback}
      {...iconButtonProps}
    />
  );
}
