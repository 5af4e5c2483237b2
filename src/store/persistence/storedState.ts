import { createAction } from '@reduxjs/toolkit';
import type { Visit } from '../../domain/visits/visit';
import type { RECORDS } from './records';

type Records = typeof RECORDS;

export type StoredState = {
  [Name in keyof Records]: Records[Name]['defaultData'];
} & {
  /** Oldest first. */
  visits: Visit[];
};

export const storageLoaded = createAction<StoredState>('storage/loaded');
