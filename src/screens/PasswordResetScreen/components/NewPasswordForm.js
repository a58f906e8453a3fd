import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { FormField, PasswordField } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { SubmitButton } from '../../../components/SubmitButton';
import { showSuccessToast } from '../../../components/toasts';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast';
import { useGoBack } from '../../../hooks/useGoBack';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../../state/account/accountThunks';
import { resetConfirmationSchema } from '../../../utils/formSchemas';

export function NewPasswordForm({ email }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const goBack = useGoBack();
  const form = useValidatedForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit({ code, password }) {
      await dispatch(confirmPasswordReset({ email, code, password }));
      showSuccessToast(t('passwordReset.changed'));
      goBack();
    },
  });

  function resendCode() {
    return dispatchWithToast(
      requestPasswordReset(email),
      t('passwordReset.codeRequested'),
    );
  }

  return (
    <>
      <Notice text={t('passwordReset.codeSent', { email })} />
      <FormField
        form={form}
        name="code"
        nextFieldName="password"
        label={t('passwordReset.code')}
        inputMode="numeric"
        // The child can reach this screen, and iOS would fill in the code from Mail.
        autoComplete="off"
      />
      <PasswordField form={form} isNew />
      <SubmitButton form={form} label={t('passwordReset.savePassword')} />
      <Button
        variant="link"
        label={t('passwordReset.resendCode')}
        onPress={resendCode}
      />
    </>
  );
}
