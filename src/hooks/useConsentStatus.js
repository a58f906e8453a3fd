import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectProfile } from '../state/profile/profileSlice';
import { formatDate } from '../utils/dates';

export function useConsentStatus() {
  const { t } = useTranslation();
  const { consentGivenAt, language } = useSelector(selectProfile);
  return consentGivenAt
    ? t('consent.givenOn', { date: formatDate(consentGivenAt, language) })
    : t('consent.missing');
}
