import { v4 as createUuid } from 'uuid';
import { writePin } from '../../storage/credentials';
import { getCurrentTimestamp } from '../../utils/dates';
import { onboardingCompleted } from './profileSlice';

export function completeOnboarding({ childName, age, pin, hasConsent }) {
  return async (dispatch, getState, { secureStorage, flushSettings }) => {
    await writePin(secureStorage, pin);
    const createdAt = getCurrentTimestamp();
    dispatch(
      onboardingCompleted({
        installId: createUuid(),
        childName,
        age,
        consentGivenAt: hasConsent ? createdAt : null,
        createdAt,
      }),
    );
    await flushSettings();
  };
}
