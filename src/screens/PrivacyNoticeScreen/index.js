import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Surface } from '../../components/Surface';

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const sections = t('privacy.sections', { returnObjects: true });
  return (
    <Screen title={t('privacy.title')}>
      {Object.values(sections).map(({ title, text }) => (
        <Surface key={title}>
          <AppText role="heading" variant="heading" color="violet">
            {title}
          </AppText>
          <AppText>{text}</AppText>
        </Surface>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('privacy.credits')}
      </AppText>
    </Screen>
  );
}
