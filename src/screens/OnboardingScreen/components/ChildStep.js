import { useTranslation } from 'react-i18next';
import { ChildProfileFields } from '../../../components/ChildProfileFields';
import { SubmitButton } from '../../../components/SubmitButton';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { childProfileSchema } from '../../../utils/formSchemas';
import { StepLayout } from './StepLayout';

export function ChildStep({ navigation }) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: childProfileSchema,
    defaultValues: { childName: '', age: null },
    onSubmit: childProfile => navigation.navigate('PinStep', childProfile),
  });
  return (
    <StepLayout stepNumber={1} title={t('onboarding.childTitle')}>
      <ChildProfileFields form={form} />
      <SubmitButton form={form} label={t('common.next')} />
    </StepLayout>
  );
}
