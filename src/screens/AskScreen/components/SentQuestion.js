import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { selectAsk } from '../../../state/ask/askSlice';

export function SentQuestion() {
  const { t } = useTranslation();
  const { sentText } = useSelector(selectAsk);
  return (
    <AppText variant="reading" color="textSecondary" isCentered>
      {t('common.quotation', { text: sentText })}
    </AppText>
  );
}
