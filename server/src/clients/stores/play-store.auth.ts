import { JWT, OAuth2Client } from 'google-auth-library';
import { ApiError } from '../../errors.js';
import { callUpstream } from '../upstream.js';

export interface PlayAuthConfig {
  /** The content of the service account's JSON key file. */
  serviceAccount: {
    client_email: string;
    private_key: string;
    token_uri: string;
  };
  /** Where the certificates that sign Pub/Sub push tokens are published. */
  certificatesUrl: string;
  pushAudience: string;
  pushServiceAccountEmail: string;
}

export function createPlayAuth(config: PlayAuthConfig, timeoutMs: number) {
  const tokenClient = new JWT({
    email: config.serviceAccount.client_email,
    key: config.serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { timeout: timeoutMs },
  });
  // JWT has no option for the key file's token_uri. It sends only token requests here.
  tokenClient.transporter.interceptors.request.add({
    resolved: options =>
      Promise.resolve({
        ...options,
        url: new URL(config.serviceAccount.token_uri),
      }),
  });

  const pushTokenVerifier = new OAuth2Client({
    endpoints: { oauth2FederatedSignonPemCertsUrl: config.certificatesUrl },
    transporterOptions: { timeout: timeoutMs },
  });

  return {
    getRequestHeaders(deadline: AbortSignal): Promise<Headers> {
      return callUpstream('Google OAuth', deadline, () =>
        tokenClient.getRequestHeaders(),
      );
    },

    /** Throws unless Google issued `idToken` to our Pub/Sub push subscription. */
    async verifyPushToken(idToken: string): Promise<void> {
      // `verifyIdToken` would not distinguish a failed download from an invalid token.
      const { certs } = await callUpstream(
        'Google OAuth',
        AbortSignal.timeout(timeoutMs),
        () => pushTokenVerifier.getFederatedSignonCertsAsync(),
      );
      const claims = await pushTokenVerifier
        .verifySignedJwtWithCertsAsync(
          idToken,
          certs,
          config.pushAudience,
          pushTokenVerifier.issuers,
        )
        .then(
          ticket => ticket.getPayload(),
          // The library's error message holds the token, so it is discarded.
          () => undefined,
        );
      if (
        !claims?.email_verified ||
        claims.email !== config.pushServiceAccountEmail
      ) {
        throw new ApiError(
          'unauthorized',
          'The Pub/Sub push token failed verification',
        );
      }
    },
  };
}
