import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { PinPad } from '../../components/PinPad';
import { Screen } from '../../components/Screen';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useThunkStatus } from '../../hooks/useThunkStatus';
import { selectLockoutSecondCount } from '../../state/pin/parentAreaSlice';
import { selectIsLockedOut } from '../../state/pin/pinSlice';
import { unlockWithPin } from '../../state/pin/pinThunks';
import { translateError } from '../../translations';

export function PinEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLockedOut = useSelector(selectIsLockedOut);
  const lockoutSecondCount = useClockSelector(state =>
    selectLockoutSecondCount(state, performance.now()),
  );
  const { errorCode, runThunk } = useThunkStatus();

  return (
    <Screen title={t('parentHome.title')} contentWidth="form" isCentered>
      {isLockedOut ? (
        <PinPad
          prompt={t('pin.lockedOut')}
          hint={t('pin.retryIn', { count: lockoutSecondCount })}
          isDisabled
        />
      ) : (
        <PinPad
          prompt={t('pin.enter')}
          hint={t('pin.entryHint')}
          errorText={errorCode && translateError(errorCode)}
          onComplete={pin => runThunk(unlockWithPin(pin))}
        />
      )}
      <Button
        variant="link"
        label={t('forgotPin.title')}
        onPress={() => navigation.navigate('ForgotPin')}
      />
    </Screen>
  );
}
