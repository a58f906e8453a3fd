import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useThunkStatus } from '../../../hooks/useThunkStatus';
import { selectHasSession } from '../../../state/account/sessionSlice';
import {
  purchasePlan,
  restorePurchase,
} from '../../../state/subscription/billingThunks';
import { submitPendingReceipt } from '../../../state/subscription/receiptThunks';
import { selectPendingReceipt } from '../../../state/subscription/subscriptionSlice';
import { PlanPicker } from './PlanPicker';

export function PurchaseControls({ offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSession = useSelector(selectHasSession);
  const pendingReceipt = useSelector(selectPendingReceipt);
  const [plan, setPlan] = useState('monthly');
  const { isRunning, errorCode, runThunk } = useThunkStatus();
  const planPicker = (
    <PlanPicker plans={offer.plans} selectedPlan={plan} onSelect={setPlan} />
  );

  if (!hasSession) {
    return (
      <>
        {planPicker}
        <Button
          label={t('subscription.signInToBuy')}
          onPress={() => navigation.navigate('Account')}
        />
      </>
    );
  }
  if (pendingReceipt && !isRunning) {
    return (
      <>
        <Notice text={t('subscription.receiptPending')} />
        <Button
          label={t('common.retry')}
          onPress={() => runThunk(submitPendingReceipt())}
        />
      </>
    );
  }
  return (
    <>
      {planPicker}
      {offer.isActiveInStore && <Notice text={t('subscription.restoreHint')} />}
      <ErrorNotice errorCode={errorCode} />
      <Button
        label={t('subscription.buy')}
        isBusy={isRunning}
        onPress={() => runThunk(purchasePlan(plan))}
      />
      <Button
        variant="outlined"
        label={t('subscription.restore')}
        isDisabled={isRunning}
        onPress={() => runThunk(restorePurchase())}
      />
    </>
  );
}
