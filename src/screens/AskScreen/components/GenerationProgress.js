import { useTranslation } from 'react-i18next';
import { DrawingAnimation } from '../../../components/DrawingAnimation';
import { MascotMessage } from '../../../components/MascotMessage';
import { useLayout } from '../../../hooks/useLayout';
import { contentWidths } from '../../../theme';
import { SentQuestion } from './SentQuestion';

export function GenerationProgress() {
  const { t } = useTranslation();
  const { width, isLandscapePhone } = useLayout();
  const animationWidth = Math.min(
    width * (isLandscapePhone ? 0.33 : 0.85),
    contentWidths.form,
  );
  return (
    <MascotMessage
      illustration={<DrawingAnimation width={animationWidth} />}
      text={t('ask.generating')}
    >
      <SentQuestion />
    </MascotMessage>
  );
}
