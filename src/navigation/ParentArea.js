import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AccountDeletionScreen } from '../screens/AccountDeletionScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { CardReviewScreen } from '../screens/CardReviewScreen';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { ConsentScreen } from '../screens/ConsentScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ParentHomeScreen } from '../screens/ParentHomeScreen';
import { PinEntryScreen } from '../screens/PinEntryScreen';
import { PrivacyNoticeScreen } from '../screens/PrivacyNoticeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';
import {
  parentAreaClosed,
  parentAreaOpened,
  selectIsParentAreaUnlocked,
} from '../state/pin/parentAreaSlice';
import { renderCardGuard } from './CardGuard';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

function ParentNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen
        name="CardReview"
        component={CardReviewScreen}
        layout={renderCardGuard}
      />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}

/** No parent route exists while locked, so Back cannot reach one. */
export function ParentArea() {
  const dispatch = useDispatch();
  const isUnlocked = useSelector(selectIsParentAreaUnlocked);

  useEffect(() => {
    dispatch(parentAreaOpened());
    return () => {
      dispatch(parentAreaClosed());
    };
  }, [dispatch]);

  return isUnlocked ? <ParentNavigator /> : <PinEntryScreen />;
}
