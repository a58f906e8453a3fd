import { i18n } from '../../translations';
import { planReminders } from '../../utils/reminderSchedule';
import { runSystemDialog } from '../pin/parentAreaThunks';
import { remindersToggled, selectProfile } from '../profile/profileSlice';
import {
  permissionChecked,
  reminderLogChanged,
  selectReminderLog,
} from './remindersSlice';

const RETAINED_SENT_COUNT = 4;

function applyPermission(isGranted) {
  return dispatch => {
    dispatch(permissionChecked(isGranted));
    dispatch(remindersToggled(isGranted));
  };
}

function replaceSchedule() {
  return async (dispatch, getState, { notifications }) => {
    const now = Date.now();
    const { remindersEnabled, language } = selectProfile(getState());
    const sentReminders = selectReminderLog(getState())
      .filter(reminder => Date.parse(reminder.scheduledFor) <= now)
      .slice(-RETAINED_SENT_COUNT);
    const plannedReminders = remindersEnabled
      ? planReminders({ now, sentReminders })
      : [];
    const t = i18n.getFixedT(language);

    await notifications.replaceScheduledNotifications(
      plannedReminders.map(({ id, scheduledFor }) => ({
        id,
        timestamp: Date.parse(scheduledFor),
        title: t('reminder.title'),
        body: t('reminder.body'),
      })),
      t('settings.reminders'),
    );
    dispatch(reminderLogChanged([...sentReminders, ...plannedReminders]));
  };
}

/** Makes the system's schedule match the switch, permission and language. */
export function updateReminders() {
  return (dispatch, getState, { notifications, enqueueReminderUpdate }) =>
    enqueueReminderUpdate(async () => {
      const { remindersEnabled } = selectProfile(getState());
      if (remindersEnabled && !(await notifications.hasPermission())) {
        dispatch(applyPermission(false));
      }
      if (remindersEnabled || selectReminderLog(getState()).length > 0) {
        await dispatch(replaceSchedule());
      }
    });
}

export function toggleReminders(isEnabled) {
  return async (dispatch, getState, { notifications }) => {
    if (isEnabled) {
      const isGranted = await dispatch(
        runSystemDialog(() => notifications.requestPermission()),
      );
      dispatch(applyPermission(isGranted));
    } else {
      dispatch(remindersToggled(false));
    }
    await dispatch(updateReminders());
  };
}
