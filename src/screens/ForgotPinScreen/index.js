import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { EmailField, PasswordField } from '../../components/FormFields';
import { ParentMessage } from '../../components/ParentMessage';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { selectIsGuest } from '../../state/account/accountSlice';
import { unlockWithAccount } from '../../state/pin/pinThunks';
import { signInSchema } from '../../utils/formSchemas';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isGuest = useSelector(selectIsGuest);
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: credentials => dispatch(unlockWithAccount(credentials)),
  });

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
      <EmailField form={form} hasAutofill={false} />
      <PasswordField form={form} hasAutofill={false} />
      <SubmitButton form={form} label={t('account.signIn')} />
      <ForgotPasswordButton getEmail={() => form.getValues('email')} />
    </Screen>
  );
}
