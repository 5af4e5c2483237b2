import { z } from 'zod';
import {
  accountSchema,
  SIGNED_OUT_ACCOUNT,
} from '../../domain/account/account';
import { drawSchema } from '../../domain/draw/draw';
import {
  DEFAULT_FILTERS,
  filterSettingsSchema,
} from '../../domain/draw/filters';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import {
  rejectionSchema,
  visitSchema,
  type Visit,
} from '../../domain/visits/visit';
import type { RootState } from '../types';
import { addPremiumUntil, joinPhotoArrays } from './migrations';
import type { RecordFormat } from './recordFormat';

export interface RecordDefinition<Data> extends RecordFormat<Data> {
  key: string;
  /** Applies if the record is absent or unreadable. It is not stored. */
  defaultData: NoInfer<Data>;
  selectData: (state: RootState) => NoInfer<Data>;
  /** True if "Clear visit data" also removes an unreadable copy of the record. */
  isVisitData: boolean;
}

function defineRecord<Data>(definition: RecordDefinition<Data>) {
  return definition;
}

export const RECORDS = {
  draw: defineRecord({
    key: 'lunchward/draw',
    schema: drawSchema.nullable(),
    defaultData: null,
    migrations: [joinPhotoArrays],
    selectData: state => state.draw.current,
    isVisitData: true,
  }),
  rejections: defineRecord({
    key: 'lunchward/rejections',
    schema: z.array(rejectionSchema),
    defaultData: [],
    migrations: [],
    selectData: state => state.visits.rejections,
    isVisitData: true,
  }),
  account: defineRecord({
    key: 'lunchward/account',
    schema: accountSchema,
    defaultData: SIGNED_OUT_ACCOUNT,
    migrations: [addPremiumUntil],
    selectData: state => state.account,
    isVisitData: false,
  }),
  filters: defineRecord({
    key: 'lunchward/filters',
    schema: filterSettingsSchema,
    defaultData: DEFAULT_FILTERS,
    migrations: [],
    selectData: state => state.filters,
    isVisitData: false,
  }),
  settings: defineRecord({
    key: 'lunchward/settings',
    schema: settingsSchema,
    defaultData: DEFAULT_SETTINGS,
    migrations: [],
    selectData: state => state.settings,
    isVisitData: false,
  }),
};

/** Each visit is its own record: Android cannot read a value over 2 MB. */
export const VISIT_RECORD: RecordFormat<Visit> & { keyPrefix: string } = {
  keyPrefix: 'lunchward/visit/',
  schema: visitSchema,
  migrations: [joinPhotoArrays],
};

export function getVisitKey({ id }: { id: string }): string {
  return VISIT_RECORD.keyPrefix + id;
}
