import { SIGNED_OUT_ACCOUNT } from '../src/domain/account/account';
import {
  DEFAULT_FILTERS,
  type FilterSettings,
} from '../src/domain/draw/filters';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import type { Visit } from '../src/domain/visits/visit';
import {
  decodeRecord,
  encodeRecord,
} from '../src/store/persistence/recordFormat';
import {
  getVisitKey,
  RECORDS,
  VISIT_RECORD,
  type RecordDefinition,
} from '../src/store/persistence/records';
import { buildEntitlement, USER } from './accountBuilders';
import type { TestServices } from './testServices';

export function storeRecord<Data>(
  { storage }: TestServices,
  record: RecordDefinition<Data>,
  data: Data,
): void {
  storage.values.set(record.key, encodeRecord(record, data));
}

export function readStoredRecord<Data>(
  { storage }: TestServices,
  record: RecordDefinition<Data>,
): Data {
  const text = storage.values.get(record.key);
  return text === undefined ? record.defaultData : decodeRecord(record, text);
}

export function storeSettings(
  services: TestServices,
  overrides: Partial<Settings> = {},
): void {
  const settings = { ...DEFAULT_SETTINGS, onboardingDone: true, ...overrides };
  storeRecord(services, RECORDS.settings, settings);
}

export function storeFilters(
  services: TestServices,
  overrides: Partial<FilterSettings>,
): void {
  storeRecord(services, RECORDS.filters, { ...DEFAULT_FILTERS, ...overrides });
}

export function storeVisits({ storage }: TestServices, visits: Visit[]): void {
  for (const visit of visits) {
    storage.values.set(getVisitKey(visit), encodeRecord(VISIT_RECORD, visit));
  }
}

/** Signs the user in, with `entitlement` both cached and on the server. It defaults to an active one. */
export function storeAccount(
  services: TestServices,
  entitlement = buildEntitlement(),
): void {
  services.keychain.token = 'stored-token';
  services.server.entitlement = entitlement;
  storeRecord(services, RECORDS.account, {
    ...SIGNED_OUT_ACCOUNT,
    user: USER,
    entitlement,
  });
}

export function readStoredDraw(services: TestServices) {
  return readStoredRecord(services, RECORDS.draw);
}

export function readStoredVisits({ storage }: TestServices): Visit[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith(VISIT_RECORD.keyPrefix))
    .map(([, text]) => decodeRecord(VISIT_RECORD, text));
}
