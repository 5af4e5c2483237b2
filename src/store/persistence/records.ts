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
import { lastWalkSchema } from '../../domain/draw/lastWalk';
import { searchAreaSchema } from '../../domain/draw/searchAreas';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import { placeVerdictSchema } from '../../domain/visits/verdict';
import {
  rejectionSchema,
  visitSchema,
  type Visit,
} from '../../domain/visits/visit';
import type { RootState } from '../types';
import {
  addOdometer,
  addPremiumUntil,
  extractDiet,
  joinPhotoArrays,
} from './migrations';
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
    migrations: [joinPhotoArrays, addOdometer],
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
  lastWalk: defineRecord({
    key: 'lunchward/lastWalk',
    schema: lastWalkSchema.nullable(),
    defaultData: null,
    migrations: [],
    selectData: state => state.lastWalk,
    isVisitData: true,
  }),
  searchAreas: defineRecord({
    key: 'lunchward/searchAreas',
    schema: z.array(searchAreaSchema),
    defaultData: [],
    migrations: [],
    selectData: state => state.searchAreas,
    isVisitData: true,
  }),
  verdicts: defineRecord({
    key: 'lunchward/verdicts',
    schema: z.array(placeVerdictSchema),
    defaultData: [],
    migrations: [],
    selectData: state => state.verdicts,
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
    migrations: [extractDiet],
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
