import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectAsk } from '../../../state/ask/askSlice';

/** Replaces Ask with Card or Help. Returns whether that is about to happen. */
export function useResultNavigation() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { cardId, errorCode } = useSelector(selectAsk);
  const needsSupport = errorCode === 'needs_support';

  useEffect(() => {
    if (isFocused && cardId) {
      navigation.replace('Card', { cardId });
    } else if (isFocused && needsSupport) {
      navigation.replace('Help');
    }
  }, [navigation, isFocused, cardId, needsSupport]);

  return cardId !== null || needsSupport;
}
