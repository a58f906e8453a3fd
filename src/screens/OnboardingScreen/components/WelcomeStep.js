import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeroLayout } from '../../../components/HeroLayout';
import { LanguagePicker } from '../../../components/LanguagePicker';

export function WelcomeStep({ navigation }) {
  const { t } = useTranslation();
  return (
    <HeroLayout
      heading={
        <>
          <AppText
            role="heading"
            variant="display"
            color="onGradient"
            isCentered
          >
            Wonderpip
          </AppText>
          <AppText color="onGradient" isCentered>
            {t('onboarding.tagline')}
          </AppText>
        </>
      }
    >
      <LanguagePicker />
      <Button
        label={t('onboarding.start')}
        onPress={() => navigation.navigate('ChildStep')}
      />
    </HeroLayout>
  );
}
