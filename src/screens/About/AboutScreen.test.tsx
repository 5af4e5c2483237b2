import { screen } from '@testing-library/react-native';
import { dependencies } from '../../../package.json';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderApp(services);
  await pressButton('Settings');
  await pressButton(/About/);
});

it('states that the external data may be wrong', () => {
  expect(screen.getByText(/external data and may be wrong/)).toBeVisible();
});

it.each([
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('opens "%s" at its configured address', async (name, expectedUrl) => {
  await pressControl('link', name);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('credits every runtime dependency', async () => {
  await pressButton('Open-source credits');

  expect(
    Object.keys(dependencies).filter(name => !screen.queryByText(name)),
  ).toEqual([]);
});

it('credits a transitive dependency that is in the bundle', async () => {
  await pressButton('Open-source credits');

  expect(screen.getByText('rxjs')).toBeVisible();
});

it("shows a package's license text when its row is pressed", async () => {
  await pressButton('Open-source credits');
  expect(screen.queryByText(/Permission is hereby granted/)).toBeNull();

  await pressButton('react-native');

  expect(screen.getByText(/Copyright \(c\) Meta Platforms/)).toBeVisible();
  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
