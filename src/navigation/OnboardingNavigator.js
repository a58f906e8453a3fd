import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  ChildStep,
  ConsentStep,
  PinStep,
  WelcomeStep,
} from '../screens/OnboardingScreen';
import { PrivacyNoticeScreen } from '../screens/PrivacyNoticeScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

export function OnboardingNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="WelcomeStep" component={WelcomeStep} />
      <Stack.Screen name="ChildStep" component={ChildStep} />
      <Stack.Screen name="PinStep" component={PinStep} />
      <Stack.Screen name="ConsentStep" component={ConsentStep} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
