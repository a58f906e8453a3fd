import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ForgotPasswordButton } from '../../../components/ForgotPasswordButton';
import { EmailField, PasswordField } from '../../../components/FormFields';
import { SubmitButton } from '../../../components/SubmitButton';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { signIn, signUp } from '../../../state/account/accountThunks';
import { signInSchema, signUpSchema } from '../../../utils/formSchemas';

export function CredentialsForm({ isNewAccount = false, initialEmail = '' }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: isNewAccount ? signUpSchema : signInSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: credentials =>
      dispatch(isNewAccount ? signUp(credentials) : signIn(credentials)),
  });
  return (
    <>
      <EmailField form={form} />
      <PasswordField form={form} isNew={isNewAccount} />
      <SubmitButton
        form={form}
        label={isNewAccount ? t('account.signUp') : t('account.signIn')}
      />
      {!isNewAccount && (
        <ForgotPasswordButton getEmail={() => form.getValues('email')} />
      )}
    </>
  );
}
