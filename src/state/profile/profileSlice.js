import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_LANGUAGE } from '../../config/languages';
import { MAX_PRE_READER_AGE } from '../../config/limits';
import { getCurrentTimestamp } from '../../utils/dates';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: {
    installId: null,
    childName: '',
    age: null,
    language: DEFAULT_LANGUAGE,
    consentGivenAt: null,
    statsEnabled: false,
    remindersEnabled: false,
    createdAt: null,
  },
  reducers: {
    onboardingCompleted: (profile, { payload }) => ({ ...profile, ...payload }),
    childProfileChanged(profile, { payload: { childName, age } }) {
      profile.childName = childName;
      profile.age = age;
    },
    languageChanged(profile, { payload: language }) {
      profile.language = language;
    },
    consentGiven: {
      prepare: () => ({ payload: getCurrentTimestamp() }),
      reducer(profile, { payload: timestamp }) {
        profile.consentGivenAt = timestamp;
      },
    },
    consentWithdrawn(profile) {
      profile.consentGivenAt = null;
    },
    statsToggled(profile, { payload: isEnabled }) {
      profile.statsEnabled = isEnabled;
    },
    remindersToggled(profile, { payload: isEnabled }) {
      profile.remindersEnabled = isEnabled;
    },
  },
  selectors: {
    selectProfile: profile => profile,
    selectIsOnboarded: profile => profile.createdAt !== null,
    selectLanguage: profile => profile.language,
    selectHasConsent: profile => profile.consentGivenAt !== null,
    selectIsPreReader: profile => profile.age <= MAX_PRE_READER_AGE,
  },
});

export const {
  onboardingCompleted,
  childProfileChanged,
  languageChanged,
  consentGiven,
  consentWithdrawn,
  statsToggled,
  remindersToggled,
} = profileSlice.actions;
export const {
  selectProfile,
  selectIsOnboarded,
  selectLanguage,
  selectHasConsent,
  selectIsPreReader,
} = profileSlice.selectors;
