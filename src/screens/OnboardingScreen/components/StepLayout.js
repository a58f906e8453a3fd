import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';

const STEP_COUNT = 3;

export function StepLayout({ stepNumber, children, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen {...screenProps}>
      <ProgressBar
        label={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
        fraction={stepNumber / STEP_COUNT}
      />
      {children}
    </Screen>
  );
}
