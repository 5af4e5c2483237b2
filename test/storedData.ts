import { drawSchema } from '../src/domain/draw/draw';
import {
  DEFAULT_FILTERS,
  type FilterSettings,
} from '../src/domain/draw/filters';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import { visitSchema, type Visit } from '../src/domain/visits/visit';
import {
  decodeRecord,
  encodeRecord,
  getVisitKey,
  RECORD_KEYS,
  VISIT_KEY_PREFIX,
} from '../src/store/persistence/recordFormat';
import { buildEntitlement, USER } from './builders';
import type { TestServices } from './testServices';

export function storeSettings(
  { storage }: TestServices,
  overrides: Partial<Settings> = {},
): void {
  const settings = { ...DEFAULT_SETTINGS, onboardingDone: true, ...overrides };
  storage.values.set(RECORD_KEYS.settings, encodeRecord(settings));
}

export function storeFilters(
  { storage }: TestServices,
  overrides: Partial<FilterSettings>,
): void {
  const filters = { ...DEFAULT_FILTERS, ...overrides };
  storage.values.set(RECORD_KEYS.filters, encodeRecord(filters));
}

export function storeVisits({ storage }: TestServices, visits: Visit[]): void {
  for (const visit of visits) {
    storage.values.set(getVisitKey(visit), encodeRecord(visit));
  }
}

/** Signs the user in, with `entitlement` both cached and on the server. It defaults to an active one. */
export function storeAccount(
  { keychain, server, storage }: TestServices,
  entitlement = buildEntitlement(),
): void {
  keychain.token = 'stored-token';
  server.entitlement = entitlement;
  storage.values.set(
    RECORD_KEYS.account,
    encodeRecord({ user: USER, entitlement }),
  );
}

export function readStoredDraw({ storage }: TestServices) {
  const text = storage.values.get(RECORD_KEYS.draw);
  return text === undefined ? null : decodeRecord(text, drawSchema);
}

export function readStoredVisits({ storage }: TestServices): Visit[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith(VISIT_KEY_PREFIX))
    .flatMap(([, text]) => decodeRecord(text, visitSchema) ?? []);
}
