import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useThunkStatus } from '../../../hooks/useThunkStatus';
import { loadOffer } from '../../../state/subscription/billingThunks';
import { useColors } from '../../../theme';
import { PurchaseControls } from './PurchaseControls';

export function StoreOffer() {
  const { t } = useTranslation();
  const colors = useColors();
  const { result: offer, errorCode, runThunk } = useThunkStatus();

  useEffect(() => {
    runThunk(loadOffer());
  }, [runThunk]);

  if (errorCode === 'billing_unavailable') {
    return <Notice text={t('errors.billing_unavailable')} />;
  }
  if (errorCode) {
    return (
      <>
        <ErrorNotice errorCode={errorCode} />
        <Button
          label={t('common.retry')}
          onPress={() => runThunk(loadOffer())}
        />
      </>
    );
  }
  if (!offer) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
      />
    );
  }
  return <PurchaseControls offer={offer} />;
}
