import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { signInSchema, signUpSchema } from '../utils/formSchemas';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { EmailField, PasswordField } from './FormFields';
import { SubmitButton } from './SubmitButton';

export function CredentialsForm({
  isNewAccount = false,
  initialEmail = '',
  hasAutofill = true,
  onSubmit,
}) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: isNewAccount ? signUpSchema : signInSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit,
  });
  return (
    <>
      <EmailField
        form={form}
        nextFieldName="password"
        hasAutofill={hasAutofill}
      />
      <PasswordField
        form={form}
        isNew={isNewAccount}
        hasAutofill={hasAutofill}
      />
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
