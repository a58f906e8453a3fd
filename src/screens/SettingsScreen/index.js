import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LanguagePicker } from '../../components/LanguagePicker';
import { ListGroup } from '../../components/ListGroup';
import { LinkRow, SwitchRow } from '../../components/ListRows';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useConsentStatus } from '../../hooks/useConsentStatus';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast';
import { selectProfile, statsToggled } from '../../state/profile/profileSlice';
import { exportHistory } from '../../state/questions/historyThunks';
import { selectIsReminderPermissionDenied } from '../../state/reminders/remindersSlice';
import { toggleReminders } from '../../state/reminders/reminderThunks';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const { statsEnabled, remindersEnabled } = useSelector(selectProfile);
  const isPermissionDenied = useSelector(selectIsReminderPermissionDenied);
  const consentStatus = useConsentStatus();

  return (
    <Screen title={t('settings.title')}>
      <LanguagePicker />
      <ListGroup>
        <SwitchRow
          icon="notifications"
          label={t('settings.reminders')}
          detail={t('settings.remindersDetail')}
          isOn={remindersEnabled}
          onChange={isOn => dispatchWithToast(toggleReminders(isOn))}
        />
      </ListGroup>
      {isPermissionDenied && <Notice text={t('settings.permissionDenied')} />}
      <ListGroup title={t('settings.privacySection')}>
        <LinkRow
          icon="shield-checkmark"
          label={t('consent.title')}
          detail={consentStatus}
          onPress={() => navigation.navigate('Consent')}
        />
        <SwitchRow
          icon="stats-chart"
          label={t('settings.statistics')}
          detail={t('settings.statisticsDetail')}
          isOn={statsEnabled}
          onChange={isOn => dispatch(statsToggled(isOn))}
        />
        <LinkRow
          icon="keypad"
          label={t('pin.change')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <LinkRow
          icon="share"
          label={t('settings.export')}
          detail={t('settings.exportDetail')}
          onPress={() => dispatchWithToast(exportHistory())}
        />
        <LinkRow
          icon="document-text"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </ListGroup>
    </Screen>
  );
}
