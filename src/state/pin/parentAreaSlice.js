import { createSlice } from '@reduxjs/toolkit';

export const parentAreaSlice = createSlice({
  name: 'parentArea',
  initialState: {
    isOpen: false,
    isUnlocked: false,
    // A performance.now() value, which a change of the device clock cannot move.
    lockoutEndTime: 0,
    // A Date.now() value, because performance.now() stops while Android sleeps.
    dialogEndTime: 0,
  },
  reducers: {
    parentAreaOpened(parentArea) {
      parentArea.isOpen = true;
    },
    parentAreaClosed(parentArea) {
      parentArea.isOpen = false;
      parentArea.isUnlocked = false;
    },
    parentAreaUnlocked(parentArea) {
      // A slow sign-in can succeed after the parent has left.
      parentArea.isUnlocked = parentArea.isOpen;
      parentArea.lockoutEndTime = 0;
      parentArea.dialogEndTime = 0;
    },
    parentAreaLocked(parentArea) {
      parentArea.isUnlocked = false;
    },
    lockoutStarted(parentArea, { payload: endTime }) {
      parentArea.lockoutEndTime = endTime;
    },
    lockoutEnded(parentArea) {
      parentArea.lockoutEndTime = 0;
    },
    dialogEndTimeChanged(parentArea, { payload: endTime }) {
      parentArea.dialogEndTime = endTime;
    },
  },
  selectors: {
    selectIsParentAreaUnlocked: parentArea => parentArea.isUnlocked,
    selectDialogEndTime: parentArea => parentArea.dialogEndTime,
    selectLockoutSecondCount: (parentArea, monotonicTime) =>
      Math.max(
        0,
        Math.ceil((parentArea.lockoutEndTime - monotonicTime) / 1000),
      ),
  },
});

export const {
  parentAreaOpened,
  parentAreaClosed,
  parentAreaUnlocked,
  parentAreaLocked,
  lockoutStarted,
  lockoutEnded,
  dialogEndTimeChanged,
} = parentAreaSlice.actions;
export const {
  selectIsParentAreaUnlocked,
  selectDialogEndTime,
  selectLockoutSecondCount,
} = parentAreaSlice.selectors;
