import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Tabs } from '../../../components/Tabs';
import { FREE_DAILY_LIMIT } from '../../../config/limits';
import { CredentialsForm } from './CredentialsForm';

export function GuestAccount() {
  const { t } = useTranslation();
  const [mode, setMode] = useState('signUp');
  return (
    <>
      <Tabs
        tabs={[
          { id: 'signUp', label: t('account.signUp') },
          { id: 'signIn', label: t('account.signIn') },
        ]}
        selectedId={mode}
        onSelect={setMode}
      />
      <AppText color="textSecondary">
        {t('account.benefits', { dailyLimit: FREE_DAILY_LIMIT })}
      </AppText>
      <CredentialsForm isNewAccount={mode === 'signUp'} />
    </>
  );
}
