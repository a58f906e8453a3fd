import { useSelector } from 'react-redux';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { ForgotPinScreen } from '../screens/ForgotPinScreen';
import { selectIsParentAreaUnlocked } from '../state/pin/parentAreaSlice';

export function PinReset() {
  const isUnlocked = useSelector(selectIsParentAreaUnlocked);
  return isUnlocked ? <ChangePinScreen /> : <ForgotPinScreen />;
}
