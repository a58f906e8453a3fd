import { useTranslation } from 'react-i18next';
import { PinSetup } from '../../components/PinSetup';
import { Screen } from '../../components/Screen';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast';
import { useGoBack } from '../../hooks/useGoBack';
import { changePin } from '../../state/pin/pinThunks';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const dispatchWithToast = useDispatchWithToast();

  async function savePin(pin) {
    if (await dispatchWithToast(changePin(pin), t('pin.changed'))) {
      goBack();
    }
  }

  return (
    <Screen title={t('pin.change')} contentWidth="form" isCentered>
      <PinSetup onComplete={savePin} />
    </Screen>
  );
}
