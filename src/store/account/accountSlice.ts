import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, User } from '../../domain/account/account';
import type { CachedEntitlement } from '../../domain/account/entitlement';
import { storageLoaded } from '../persistence/storedState';

const initialState: Account = { user: null, entitlement: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({
      user: action.payload,
      entitlement: null,
    }),
    signedOut: () => initialState,
    entitlementReceived(state, action: PayloadAction<CachedEntitlement>) {
      state.entitlement = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(
      storageLoaded,
      (state, action) => action.payload.account ?? state,
    ),
});

export const { entitlementReceived, signedIn, signedOut } =
  accountSlice.actions;
