import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function ForgotPasswordButton({ getEmail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      label={t('account.forgotPassword')}
      onPress={() =>
        navigation.navigate('PasswordReset', { email: getEmail() })
      }
    />
  );
}
