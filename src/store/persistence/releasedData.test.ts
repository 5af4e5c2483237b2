import { launchStore } from '../../../test/launchStore';
import releasedValues from '../../../test/released/device-storage-v1.json';
import { createTestServices } from '../../../test/testServices';

let services;

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-01-09T22:22:00Z'));
  services = createTestServices();
  services.keychain.token = 'stored-token';
  services.network.setOffline(true);
  services.api.getEntitlement.mockReturnValue(new Promise(() => {}));
  for (const [key, value] of Object.entries(releasedValues)) {
    services.storage.values.set(key, value);
  }
});

async function loadState() {
  return (await launchStore(services)).getState();
}

describe('device storage version 1', () => {
  it('loads without a notice', async () => {
    expect((await loadState()).notices).toEqual([]);
  });

  it('keeps every field of its visits', async () => {
    const expectedVisits = Object.entries(releasedValues)
      .filter(([key]) => key.startsWith('lunchward/visit/'))
      .map(([, text]) => {
        const visit = JSON.parse(text).data;
        const { photoRefs, photoCredits, ...place } = visit.place;
        const photos = photoRefs.map((ref, index) => ({
          ref,
          credits: photoCredits[index],
        }));
        return { ...visit, place: { ...place, photos } };
      })
      .sort((a, b) => a.arrivedAt.localeCompare(b.arrivedAt));

    expect((await loadState()).visits.records).toEqual(expectedVisits);
  });

  it('resumes its walk', async () => {
    expect((await loadState()).draw.current).toMatchObject({
      state: 'active',
      place: { name: 'Dragonfly Sushi', photos: { length: 5 } },
      route: { totalM: 304 },
    });
  });

  it('keeps its rejections', async () => {
    expect((await loadState()).visits.rejections).toEqual([
      { placeId: 'venue_66127_210398', rejectedAt: '2027-01-09T22:21:01.513Z' },
    ]);
  });

  it('keeps its account', async () => {
    expect((await loadState()).account).toMatchObject({
      user: { email: 'released@example.com' },
      entitlement: {
        status: 'active',
        currentPeriodEnd: '2027-02-08T22:20:56.935Z',
      },
    });
  });

  it('keeps its filters', async () => {
    expect((await loadState()).filters).toMatchObject({
      radiusM: 800,
      excludeDays: 14,
      maxPrice: 4,
    });
  });

  it('turns its Vegetarian chip into the diet', async () => {
    expect((await loadState()).filters).toMatchObject({
      diet: 'vegetarian',
      cuisineMode: 'only',
      categories: ['ramen'],
    });
  });

  it('keeps its settings', async () => {
    expect((await loadState()).settings).toMatchObject({
      units: 'km',
      haptics: true,
      appearance: 'system',
      onboardingDone: true,
    });
  });
});

it.each([
  ['missing', '{"units":"km","onboardingDone":true}'],
  ['invalid', '{"units":"km","haptics":3,"onboardingDone":true}'],
])('resets only the setting that is %s', async (_title, data) => {
  services.storage.values.set(
    'lunchward/settings',
    `{"version":1,"data":${data}}`,
  );

  expect((await loadState()).settings).toMatchObject({
    units: 'km',
    haptics: true,
    onboardingDone: true,
  });
});
