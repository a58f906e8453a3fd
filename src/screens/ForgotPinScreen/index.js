import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { CredentialsForm } from '../../components/CredentialsForm';
import { ParentMessage } from '../../components/ParentMessage';
import { Screen } from '../../components/Screen';
import { selectIsGuest } from '../../state/account/accountSlice';
import { unlockWithAccount } from '../../state/pin/pinThunks';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isGuest = useSelector(selectIsGuest);

  if (isGuest) {
    return (
      <Screen title={t('forgotPin.title')} contentWidth="form" isCentered>
        <ParentMessage
          pose="caring"
          title={t('forgotPin.guestTitle')}
          text={t('forgotPin.guestText')}
        />
      </Screen>
    );
  }
  // Autofill is off, because the child can reach this screen.
  return (
    <Screen title={t('forgotPin.title')} contentWidth="form">
      <AppText>{t('forgotPin.instructions')}</AppText>
      <CredentialsForm
        hasAutofill={false}
        onSubmit={credentials => dispatch(unlockWithAccount(credentials))}
      />
    </Screen>
  );
}
