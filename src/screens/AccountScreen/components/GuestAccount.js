import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { CredentialsForm } from '../../../components/CredentialsForm';
import { Tabs } from '../../../components/Tabs';
import { FREE_DAILY_LIMIT } from '../../../config/limits';
import { signIn, signUp } from '../../../state/account/accountThunks';

export function GuestAccount() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [mode, setMode] = useState('signUp');
  const isNewAccount = mode === 'signUp';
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
      <CredentialsForm
        isNewAccount={isNewAccount}
        onSubmit={credentials =>
          dispatch(isNewAccount ? signUp(credentials) : signIn(credentials))
        }
      />
    </>
  );
}
