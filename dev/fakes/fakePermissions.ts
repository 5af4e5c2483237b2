import type {
  LocationAccess,
  PermissionService,
} from '../../src/services/types';

export function createFakePermissions(initialAccess: LocationAccess) {
  const fake = {
    access: initialAccess,
    /** What the user chooses when the system prompt appears. */
    promptResult: 'granted' as LocationAccess,
    openSettingsCount: 0,

    checkLocationAccess: () => Promise.resolve(fake.access),
    requestLocationAccess() {
      if (fake.access === 'undetermined') {
        fake.access = fake.promptResult;
      }
      return Promise.resolve(fake.access);
    },
    openSettings() {
      fake.openSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return fake satisfies PermissionService;
}
