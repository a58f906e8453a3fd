import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { PasswordField } from '../../components/FormFields';
import { FactList } from '../../components/FactList';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { showSuccessToast } from '../../components/toasts';
import { useGoBack } from '../../hooks/useGoBack';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { selectAccount } from '../../state/account/accountSlice';
import { deleteAccount } from '../../state/account/accountThunks';
import { accountDeletionSchema } from '../../utils/formSchemas';

const FACT_ICONS = {
  server: 'cloud-offline',
  device: 'phone-portrait',
  subscription: 'card',
};

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { email } = useSelector(selectAccount);
  const form = useValidatedForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await dispatch(deleteAccount(values));
      showSuccessToast(t('accountDeletion.deleted'));
      goBack();
    },
  });
  return (
    <Screen title={t('accountDeletion.title')}>
      <FactList translationKey="accountDeletion.facts" icons={FACT_ICONS} />
      <PasswordField form={form} />
      <SubmitButton
        form={form}
        variant="danger"
        label={t('accountDeletion.confirm')}
      />
      <ForgotPasswordButton getEmail={() => email} />
    </Screen>
  );
}
