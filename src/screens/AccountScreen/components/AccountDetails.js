import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { CredentialsForm } from '../../../components/CredentialsForm';
import { Dialog } from '../../../components/Dialog';
import { ListGroup } from '../../../components/ListGroup';
import { InfoRow, LinkRow } from '../../../components/ListRows';
import { Notice } from '../../../components/Notice';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast';
import { selectAccount } from '../../../state/account/accountSlice';
import { signIn, signOut } from '../../../state/account/accountThunks';
import { selectHasSession } from '../../../state/account/sessionSlice';
import { selectSyncStatus } from '../../../state/sync/syncSlice';
import { syncWithServer } from '../../../state/sync/syncThunks';

export function AccountDetails() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const { email } = useSelector(selectAccount);
  const hasSession = useSelector(selectHasSession);
  const syncStatus = useSelector(selectSyncStatus);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      {hasSession ? (
        <ListGroup>
          <InfoRow icon="mail" label={t('account.signedIn')} detail={email} />
          <InfoRow
            icon={syncStatus === 'succeeded' ? 'cloud-done' : 'cloud'}
            label={t('account.backup')}
            detail={t(`account.syncStatus.${syncStatus}`)}
          />
          {syncStatus === 'failed' && (
            <LinkRow
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatchWithToast(syncWithServer())}
            />
          )}
        </ListGroup>
      ) : (
        <>
          <Notice text={t('account.sessionExpired')} />
          <CredentialsForm
            initialEmail={email}
            onSubmit={credentials => dispatch(signIn(credentials))}
          />
        </>
      )}
      <ListGroup>
        <LinkRow
          icon="log-out"
          label={t('account.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        {hasSession && (
          <LinkRow
            icon="trash"
            label={t('accountDeletion.title')}
            isDanger
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        )}
      </ListGroup>
      {isConfirmingSignOut && (
        <Dialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          actions={[
            {
              label: t('account.signOut'),
              onPress: () => dispatchWithToast(signOut()),
            },
          ]}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
