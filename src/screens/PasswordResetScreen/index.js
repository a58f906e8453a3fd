import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CodeRequestForm } from './components/CodeRequestForm';
import { NewPasswordForm } from './components/NewPasswordForm';

export function PasswordResetScreen({ route }) {
  const { t } = useTranslation();
  const [recipientEmail, setRecipientEmail] = useState(null);
  return (
    <Screen title={t('passwordReset.title')} contentWidth="form">
      {recipientEmail === null ? (
        <CodeRequestForm
          initialEmail={route.params.email}
          onRequested={setRecipientEmail}
        />
      ) : (
        <NewPasswordForm email={recipientEmail} />
      )}
    </Screen>
  );
}
