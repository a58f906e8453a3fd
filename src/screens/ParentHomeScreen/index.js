import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow } from '../../components/ListRows';
import { Screen } from '../../components/Screen';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast';
import { useTierDescription } from '../../hooks/useTierDescription';
import { selectAccount } from '../../state/account/accountSlice';
import { selectIsSessionExpired } from '../../state/account/sessionSlice';
import { requestAppReview } from '../../state/device/reviewThunks';
import {
  selectHasConsent,
  selectProfile,
} from '../../state/profile/profileSlice';
import { selectUndeletedQuestions } from '../../state/questions/questionsSlice';

export function ParentHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatchWithToast = useDispatchWithToast();
  const { childName, age } = useSelector(selectProfile);
  const hasConsent = useSelector(selectHasConsent);
  const { email } = useSelector(selectAccount);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const questionCount = useSelector(selectUndeletedQuestions).length;
  const tierDescription = useTierDescription();
  const accountDetail = email ?? t('parentHome.guestAccount');

  return (
    <Screen title={t('parentHome.title')}>
      {!hasConsent && (
        <ListGroup>
          <LinkRow
            icon="alert-circle"
            label={t('consent.give')}
            detail={t('consent.missing')}
            isDanger
            onPress={() => navigation.navigate('Consent')}
          />
        </ListGroup>
      )}
      <ListGroup title={t('parentHome.childSection')}>
        <LinkRow
          icon="happy"
          label={t('profile.title')}
          detail={`${childName}, ${t('profile.ageInYears', { age })}`}
          onPress={() => navigation.navigate('Profile')}
        />
        <LinkRow
          icon="time"
          label={t('history.title')}
          detail={t('history.questionCount', { count: questionCount })}
          onPress={() => navigation.navigate('History')}
        />
      </ListGroup>
      <ListGroup title={t('parentHome.familySection')}>
        <LinkRow
          icon="person-circle"
          label={t('account.title')}
          detail={isSessionExpired ? t('errors.invalid_token') : accountDetail}
          isDanger={isSessionExpired}
          onPress={() => navigation.navigate('Account')}
        />
        <LinkRow
          icon="sparkles"
          label={t('subscription.title')}
          detail={tierDescription}
          onPress={() => navigation.navigate('Subscription')}
        />
        <LinkRow
          icon="settings"
          label={t('settings.title')}
          detail={t('parentHome.settingsDetail')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
      <ListGroup>
        <LinkRow
          icon="star"
          label={t('parentHome.rate')}
          onPress={() =>
            dispatchWithToast(requestAppReview(), t('parentHome.rateRequested'))
          }
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('parentHome.lockNote')}
      </AppText>
    </Screen>
  );
}
