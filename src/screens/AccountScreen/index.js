import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { selectIsGuest } from '../../state/account/accountSlice';
import { AccountDetails } from './components/AccountDetails';
import { GuestAccount } from './components/GuestAccount';

export function AccountScreen() {
  const { t } = useTranslation();
  const isGuest = useSelector(selectIsGuest);
  return (
    <Screen title={t('account.title')} contentWidth={isGuest ? 'form' : 'list'}>
      {isGuest ? <GuestAccount /> : <AccountDetails />}
    </Screen>
  );
}
