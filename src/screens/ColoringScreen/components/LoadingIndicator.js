import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DrawingAnimation } from '../../../components/DrawingAnimation';

export function LoadingIndicator({ size }) {
  const { t } = useTranslation();
  return (
    <>
      <DrawingAnimation width={size * 0.6} />
      <AppText variant="heading" color="ink" isCentered>
        {t('coloring.opening')}
      </AppText>
    </>
  );
}
