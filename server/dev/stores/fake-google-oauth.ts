import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { PlayAuthConfig } from '../../src/clients/stores/play-store.auth.js';
import { startLoopbackServer } from '../loopback-server.js';

const SERVICE_ACCOUNT_EMAIL = 'publisher@lunchward.example';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const KEY_ID = 'fake-key';

// One key pair serves both purposes and every instance, since generating an RSA key is slow.
const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});

/** Exchanges a service account's assertion for `accessToken`, and signs Pub/Sub push tokens. */
export async function startFakeGoogleOAuth() {
  const accessToken = randomUUID();

  const { url, close } = await startLoopbackServer(app => {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      app.defaultTextParser,
    );

    app.post<{ Body: string }>('/token', async ({ body }, reply) => {
      const assertion = await jwtVerify(
        new URLSearchParams(body).get('assertion') ?? '',
        publicKey,
        {
          issuer: SERVICE_ACCOUNT_EMAIL,
        },
      ).catch(() => undefined);
      return assertion?.payload.scope === SCOPE
        ? { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 }
        : reply.status(400).send({ error: 'invalid_grant' });
    });

    app.get('/certs', () => ({
      [KEY_ID]: publicKey.export({ type: 'spki', format: 'pem' }),
    }));
  });

  const config: PlayAuthConfig = {
    serviceAccount: {
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      token_uri: `${url}/token`,
    },
    certificatesUrl: `${url}/certs`,
    pushAudience: 'fake-push-audience',
    pushServiceAccountEmail: 'push@lunchward.example',
  };

  function signPushToken(claimOverrides?: object): Promise<string> {
    const claims = {
      iss: 'https://accounts.google.com',
      aud: config.pushAudience,
      email: config.pushServiceAccountEmail,
      email_verified: true,
      ...claimOverrides,
    };
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
  }

  return { config, accessToken, signPushToken, close };
}
