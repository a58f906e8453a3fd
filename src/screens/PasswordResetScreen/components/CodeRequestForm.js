import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { EmailField } from '../../../components/FormFields';
import { SubmitButton } from '../../../components/SubmitButton';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { requestPasswordReset } from '../../../state/account/accountThunks';
import { resetRequestSchema } from '../../../utils/formSchemas';

export function CodeRequestForm({ initialEmail, onRequested }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await dispatch(requestPasswordReset(email));
      onRequested(email);
    },
  });
  return (
    <>
      <AppText>{t('passwordReset.instructions')}</AppText>
      <EmailField form={form} />
      <SubmitButton form={form} label={t('passwordReset.sendCode')} />
    </>
  );
}
