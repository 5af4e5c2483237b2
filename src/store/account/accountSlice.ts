import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SIGNED_OUT_ACCOUNT, type User } from '../../domain/account/account';
import type { CachedEntitlement } from '../../domain/account/entitlement';
import { storageLoaded } from '../persistence/storedState';

export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_ACCOUNT,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({
      user: action.payload,
      entitlement: null,
    }),
    signedOut: () => SIGNED_OUT_ACCOUNT,
    entitlementReceived(state, action: PayloadAction<CachedEntitlement>) {
      state.entitlement = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (_state, action) => action.payload.account),
});

export const { entitlementReceived, signedIn, signedOut } =
  accountSlice.actions;
