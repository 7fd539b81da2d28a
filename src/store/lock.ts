import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The part of the keychain's PIN record that screens may read. */
export interface PinStatus {
  pinLength: number;
  failedAttemptCount: number;
  isBiometricsEnabled: boolean;
}

const initialPinStatus: PinStatus = { pinLength: 0, failedAttemptCount: 0, isBiometricsEnabled: false };

const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: true, pinStatus: initialPinStatus },
  reducers: {
    setLocked(state, { payload: isLocked }: PayloadAction<boolean>) {
      state.isLocked = isLocked;
    },
    setPinStatus(state, { payload }: PayloadAction<PinStatus>) {
      state.pinStatus = payload;
    },
  },
  selectors: {
    selectIsLocked: (state) => state.isLocked,
    selectPinStatus: (state) => state.pinStatus,
  },
});

export const { setLocked, setPinStatus } = lockSlice.actions;
export const { selectIsLocked, selectPinStatus } = lockSlice.selectors;
export const lockReducer = lockSlice.reducer;
