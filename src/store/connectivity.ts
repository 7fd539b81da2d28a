import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceConnected: true, isStoreReachable: true },
  reducers: {
    setDeviceConnected(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isDeviceConnected = isConnected;
      // A failure on the previous network says nothing about this one.
      state.isStoreReachable = isConnected;
    },
    setStoreReachable(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isStoreReachable = isReachable;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isDeviceConnected && state.isStoreReachable,
  },
});

export const { setDeviceConnected, setStoreReachable } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
export const connectivityReducer = connectivitySlice.reducer;
