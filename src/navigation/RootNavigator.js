import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { showErrorToast } from '../components/toasts';
import { useStopPlayback } from '../hooks/usePlayback';
import {
  selectIsInForeground,
  selectSettingsWriteFailureCount,
} from '../state/device/deviceSlice';
import { selectIsOnboarded } from '../state/profile/profileSlice';
import { ChildNavigator } from './ChildNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

function useSettingsWriteFailureToast() {
  const failureCount = useSelector(selectSettingsWriteFailureCount);

  useEffect(() => {
    if (failureCount > 0) {
      showErrorToast('storage_failed');
    }
  }, [failureCount]);
}

export function RootNavigator() {
  const isOnboarded = useSelector(selectIsOnboarded);
  const isInForeground = useSelector(selectIsInForeground);
  const stopPlayback = useStopPlayback();
  useSettingsWriteFailureToast();

  useEffect(() => {
    if (!isInForeground) {
      stopPlayback();
    }
  }, [isInForeground, stopPlayback]);

  return (
    <NavigationContainer onStateChange={stopPlayback}>
      {isOnboarded ? <ChildNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
}
