import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorePurchase } from '../../services/types';
import { signedOut } from './accountSlice';

export type BillingOperation = 'purchase' | 'restore' | 'check';

export type BillingOutcome =
  | 'restoreCompleted'
  | 'checkFailed'
  | 'storeFailed'
  | 'invalidReceipt'
  | 'boundToOtherAccount';

/** Never persisted: it holds receipts, and a Google Play transaction ID is a receipt too. */
interface BillingState {
  /** The running operation that the user started. */
  operation: BillingOperation | null;
  outcome: BillingOutcome | null;
  /** Paid purchases that the server has neither accepted nor refused. */
  queuedPurchases: StorePurchase[];
  /** Purchases that the server has accepted or refused. Google Play may still list them as unfinished. */
  settledTransactionIds: string[];
}

const initialState: BillingState = {
  operation: null,
  outcome: null,
  queuedPurchases: [],
  settledTransactionIds: [],
};

function removeQueuedPurchase(state: BillingState, transactionId: string) {
  state.queuedPurchases = state.queuedPurchases.filter(
    purchase => purchase.transactionId !== transactionId,
  );
}

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    operationChanged(state, action: PayloadAction<BillingOperation | null>) {
      state.operation = action.payload;
    },
    outcomeChanged(state, action: PayloadAction<BillingOutcome | null>) {
      state.outcome = action.payload;
    },
    purchaseQueued(state, { payload }: PayloadAction<StorePurchase>) {
      removeQueuedPurchase(state, payload.transactionId);
      state.queuedPurchases.push(payload);
    },
    purchaseSettled(state, { payload }: PayloadAction<StorePurchase>) {
      removeQueuedPurchase(state, payload.transactionId);
      state.settledTransactionIds.push(payload.transactionId);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectBillingOperation: state => state.operation,
    selectBillingOutcome: state => state.outcome,
    selectQueuedPurchases: state => state.queuedPurchases,
    selectSettledTransactionIds: state => state.settledTransactionIds,
  },
});

export const {
  operationChanged,
  outcomeChanged,
  purchaseQueued,
  purchaseSettled,
} = billingSlice.actions;

export const {
  selectBillingOperation,
  selectBillingOutcome,
  selectQueuedPurchases,
  selectSettledTransactionIds,
} = billingSlice.selectors;
