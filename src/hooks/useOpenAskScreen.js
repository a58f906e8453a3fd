import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { askResultCleared } from '../state/ask/askSlice';

export function useOpenAskScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  // With the previous result still set, Ask would open that card at once.
  return function openAskScreen() {
    dispatch(askResultCleared());
    navigation.navigate('Ask');
  };
}
