import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeaderButton } from '../../components/Header';
import { HeroLayout } from '../../components/HeroLayout';
import { useOpenAskScreen } from '../../hooks/useOpenAskScreen';
import { selectProfile } from '../../state/profile/profileSlice';
import { AskButton } from './components/AskButton';
import { QuotaIndicator } from './components/QuotaIndicator';

export function ChildHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const openAskScreen = useOpenAskScreen();
  const { childName } = useSelector(selectProfile);

  return (
    <HeroLayout
      heading={
        <AppText role="heading" variant="display" color="onGradient" isCentered>
          {t('home.greeting', { childName })}
        </AppText>
      }
      cornerAction={
        <HeaderButton
          icon="people"
          label={t('parentHome.title')}
          onPress={() => navigation.navigate('ParentArea')}
        />
      }
    >
      <AskButton onPress={openAskScreen} />
      <QuotaIndicator />
      <Button
        variant="surface"
        icon="albums"
        label={t('savedCards.title')}
        onPress={() => navigation.navigate('SavedCards')}
      />
    </HeroLayout>
  );
}
