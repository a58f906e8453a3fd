import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConsentFacts, ConsentForm } from '../../../components/ConsentForm';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast';
import { completeOnboarding } from '../../../state/profile/profileThunks';
import { StepLayout } from './StepLayout';

export function ConsentStep({ route }) {
  const { t } = useTranslation();
  const dispatchWithToast = useDispatchWithToast();

  function finishOnboarding(hasConsent) {
    return dispatchWithToast(
      completeOnboarding({ ...route.params, hasConsent }),
    );
  }

  return (
    <StepLayout stepNumber={3} title={t('consent.title')}>
      <ConsentFacts />
      <ConsentForm onConsent={() => finishOnboarding(true)} />
      <Button
        variant="link"
        label={t('onboarding.skipConsent')}
        onPress={() => finishOnboarding(false)}
      />
    </StepLayout>
  );
}
