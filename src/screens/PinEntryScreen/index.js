import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { PinPad } from '../../components/PinPad';
import { Screen } from '../../components/Screen';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectLockoutSecondCount } from '../../state/pin/parentAreaSlice';
import { selectIsLockedOut } from '../../state/pin/pinSlice';
import { unlockWithPin } from '../../state/pin/pinThunks';
import { getErrorCode } from '../../utils/appError';

export function PinEntryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isLockedOut = useSelector(selectIsLockedOut);
  const lockoutSecondCount = useClockSelector(state =>
    selectLockoutSecondCount(state, performance.now()),
  );
  const [errorCode, setErrorCode] = useState(null);

  async function submitPin(pin) {
    setErrorCode(null);
    try {
      await dispatch(unlockWithPin(pin));
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }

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
          errorText={errorCode && t(`errors.${errorCode}`)}
          onComplete={submitPin}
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
