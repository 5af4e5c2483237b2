import { createTemporaryPath, writeTemporaryFile } from './temporary-path.js';
import { fakes } from './test-app.js';

/**
 * Returns the required production variables. Only SMTP points at a fake, so
 * tests must call no route that uses Google or a store.
 */
export function createProductionEnvironment() {
  const { appStore, playStore, mail } = fakes.config;
  return {
    DATABASE_PATH: createTemporaryPath(),
    AUTH_SECRET: 'x'.repeat(32),
    GOOGLE_MAPS_API_KEY: 'unused',
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: mail.from,
    APP_STORE_ISSUER_ID: appStore.issuerId,
    APP_STORE_KEY_ID: appStore.keyId,
    APP_STORE_PRIVATE_KEY_PATH: writeTemporaryFile(
      appStore.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ),
    APP_STORE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(
      appStore.rootCertificate.raw,
    ),
    PLAY_SERVICE_ACCOUNT_PATH: writeTemporaryFile(
      JSON.stringify({ type: 'service_account', ...playStore.serviceAccount }),
    ),
    PLAY_PUSH_AUDIENCE: playStore.pushAudience,
    PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: playStore.pushServiceAccountEmail,
  };
}
