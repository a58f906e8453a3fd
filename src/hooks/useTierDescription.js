import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAccount } from '../state/account/accountSlice';
import { selectDailyLimit } from '../state/quota/quotaSlice';
import { formatDate } from '../utils/dates';
import { useIsSubscriptionActive } from './useIsSubscriptionActive';

export function useTierDescription() {
  const { t, i18n } = useTranslation();
  const { proExpiresAt } = useSelector(selectAccount);
  const dailyLimit = useSelector(selectDailyLimit);
  return useIsSubscriptionActive()
    ? t('subscription.activeUntil', {
        date: formatDate(proExpiresAt, i18n.language),
      })
    : t('subscription.free', { dailyLimit });
}
