import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AskScreen } from '../screens/AskScreen';
import { CardScreen } from '../screens/CardScreen';
import { ChildHomeScreen } from '../screens/ChildHomeScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { SavedCardsScreen } from '../screens/SavedCardsScreen';
import { renderCardGuard } from './CardGuard';
import { PinReset } from './PinReset';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

export function ChildNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="ChildHome" component={ChildHomeScreen} />
      <Stack.Screen name="Ask" component={AskScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="SavedCards" component={SavedCardsScreen} />
      <Stack.Group screenLayout={renderCardGuard}>
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen
          name="Coloring"
          getComponent={() =>
            require('../screens/ColoringScreen').ColoringScreen
          }
          // A stroke to the right would start the iOS back gesture.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Quiz"
          getComponent={() => require('../screens/QuizScreen').QuizScreen}
        />
        <Stack.Screen
          name="Flashcards"
          getComponent={() =>
            require('../screens/FlashcardsScreen').FlashcardsScreen
          }
        />
      </Stack.Group>
      <Stack.Screen
        name="ParentArea"
        getComponent={() => require('./ParentArea').ParentArea}
      />
      {/* Outside ParentArea, which locks while the parent reads their email. */}
      <Stack.Screen name="ForgotPin" component={PinReset} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
