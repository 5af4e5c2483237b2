import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../../domain/account/account';
import type { Draw } from '../../domain/draw/draw';
import type { FilterSettings } from '../../domain/draw/filters';
import type { Settings } from '../../domain/settings';
import type { Rejection, Visit } from '../../domain/visits/visit';

/** A property is undefined if its record is absent or unreadable. */
export interface StoredState {
  /** Oldest first. */
  visits: Visit[];
  account?: Account;
  draw?: Draw;
  filters?: FilterSettings;
  rejections?: Rejection[];
  settings?: Settings;
}

export const storageLoaded = createAction<StoredState>('storage/loaded');
