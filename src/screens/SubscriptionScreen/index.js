import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { ListGroup } from '../../components/ListGroup';
import { InfoRow } from '../../components/ListRows';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useIsSubscriptionActive } from '../../hooks/useIsSubscriptionActive';
import { useTierDescription } from '../../hooks/useTierDescription';
import { selectAccount } from '../../state/account/accountSlice';
import { StoreOffer } from './components/StoreOffer';

const BENEFIT_ICONS = {
  questions: 'infinite',
  coloring: 'color-palette',
  practice: 'bulb',
};

export function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const { plan } = useSelector(selectAccount);
  const isActive = useIsSubscriptionActive();
  const tierDescription = useTierDescription();

  return (
    <Screen title={t('subscription.title')}>
      <ListGroup>
        <InfoRow
          icon={isActive ? 'checkmark-circle' : 'leaf'}
          label={tierDescription}
          detail={
            isActive && plan
              ? t(`subscription.plans.${plan}.name`)
              : t('subscription.currentPlan')
          }
        />
      </ListGroup>
      <FactList
        title="Wonderpip Plus"
        translationKey="subscription.benefits"
        icons={BENEFIT_ICONS}
      />
      {isActive ? (
        <Notice tone="success" text={t('subscription.thanks')} />
      ) : (
        <StoreOffer />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('subscription.terms')}
      </AppText>
      <Button
        variant="link"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
}
