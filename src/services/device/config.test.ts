import { createConfig } from './config';

const settings = {
  apiBaseUrl: 'https://api.example.com',
  termsUrl: '',
  privacyUrl: '',
  appVersion: '1.0.0',
  hasMapsApiKey: true,
};

it.each(['en', 'ja'] as const)(
  "links to the server's pages in %s by default",
  language => {
    expect(createConfig(settings, language)).toMatchObject({
      termsUrl: `https://api.example.com/terms?language=${language}`,
      privacyUrl: `https://api.example.com/privacy?language=${language}`,
    });
  },
);

it('accepts an API URL with a path and a trailing slash', () => {
  const apiBaseUrl = 'https://example.com/api/';

  const { termsUrl } = createConfig({ ...settings, apiBaseUrl }, 'en');

  expect(termsUrl).toBe('https://example.com/api/terms?language=en');
});

it.each(['termsUrl', 'privacyUrl'] as const)(
  'uses a configured %s unchanged',
  key => {
    const config = createConfig(
      { ...settings, [key]: 'https://example.com/legal' },
      'ja',
    );

    expect(config[key]).toBe('https://example.com/legal');
  },
);
