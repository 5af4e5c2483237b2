import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  SIGNED_OUT_ACCOUNT,
  type Account,
  type User,
} from '../../domain/account/account';
import type { CachedEntitlement } from '../../domain/account/entitlement';
import type { CodeRequest } from '../../domain/account/signInCode';
import { storageLoaded } from '../persistence/storedState';

export const accountSlice = createSlice({
  name: 'account',
  initialState: SIGNED_OUT_ACCOUNT,
  reducers: {
    codeRequested(state, action: PayloadAction<CodeRequest>) {
      state.codeRequest = action.payload;
    },
    signedIn(state, action: PayloadAction<User>) {
      state.user = action.payload;
      state.entitlement = null;
      state.hasUnrevokedToken = false;
    },
    signedOut: (
      _state,
      action: PayloadAction<Pick<Account, 'hasUnrevokedToken'>>,
    ) => ({ ...SIGNED_OUT_ACCOUNT, ...action.payload }),
    tokenRevoked(state) {
      state.hasUnrevokedToken = false;
    },
    deletionResponseLost(state) {
      state.isDeletionUnconfirmed = true;
    },
    pendingPurchaseChanged(
      state,
      action: PayloadAction<{ pendingSince: string | null }>,
    ) {
      state.purchasePendingSince = action.payload.pendingSince;
    },
    entitlementReceived(state, action: PayloadAction<CachedEntitlement>) {
      state.entitlement = action.payload;
      state.isDeletionUnconfirmed = false;
      if (action.payload.premiumUntil !== null) {
        state.purchasePendingSince = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (_state, action) => action.payload.account),
});

export const {
  codeRequested,
  deletionResponseLost,
  entitlementReceived,
  pendingPurchaseChanged,
  signedIn,
  signedOut,
  tokenRevoked,
} = accountSlice.actions;
