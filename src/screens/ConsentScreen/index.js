import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConsentFacts, ConsentForm } from '../../components/ConsentForm';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useConsentStatus } from '../../hooks/useConsentStatus';
import {
  consentGiven,
  consentWithdrawn,
  selectHasConsent,
} from '../../state/profile/profileSlice';

export function ConsentScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasConsent = useSelector(selectHasConsent);
  const consentStatus = useConsentStatus();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);

  return (
    <Screen title={t('consent.title')}>
      <Notice tone={hasConsent ? 'success' : 'info'} text={consentStatus} />
      <ConsentFacts />
      {hasConsent ? (
        <Button
          variant="danger"
          label={t('consent.withdraw')}
          onPress={() => setIsConfirmingWithdrawal(true)}
        />
      ) : (
        <ConsentForm onConsent={() => dispatch(consentGiven())} />
      )}
      {isConfirmingWithdrawal && (
        <Dialog
          title={t('consent.withdrawTitle')}
          message={t('consent.withdrawMessage')}
          actions={[
            {
              label: t('consent.withdraw'),
              variant: 'danger',
              onPress: () => dispatch(consentWithdrawn()),
            },
          ]}
          onClose={() => setIsConfirmingWithdrawal(false)}
        />
      )}
    </Screen>
  );
}
