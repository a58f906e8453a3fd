import { useDispatch } from 'react-redux';
import { usePlayback } from '../../../hooks/usePlayback';
import { useServices } from '../../../hooks/useServices';
import { recordEvent } from '../../../state/analytics/analyticsThunks';

export function useCardAudio(card) {
  const dispatch = useDispatch();
  const { audioPlayback, fileStorage } = useServices();

  return usePlayback(() => {
    dispatch(recordEvent('audio_played'));
    return audioPlayback.playAudio(fileStorage.getFileUri(card.audioFileName));
  });
}
