import 'reflect-metadata';
import { X509Certificate, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from '../../src/time.js';

const INTERMEDIATE_CERTIFICATE_OID = '1.2.840.113635.100.6.2.1';
const SIGNING_CERTIFICATE_OID = '1.2.840.113635.100.6.11.1';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

interface CertificateOptions {
  name: string;
  isAuthority: boolean;
  markerOid?: string;
  /** The certificate is self-signed if this is omitted. */
  issuer?: { name: string; privateKey: webcrypto.CryptoKey };
}

async function issueCertificate({
  name,
  isAuthority,
  markerOid,
  issuer,
}: CertificateOptions) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(
    ALGORITHM,
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Generates a certificate chain of the App Store's shape and signs payloads with it. */
export async function createAppStoreSigner({
  intermediateOid = INTERMEDIATE_CERTIFICATE_OID,
  leafOid = SIGNING_CERTIFICATE_OID,
} = {}) {
  const root = await issueCertificate({ name: 'Fake Root', isAuthority: true });
  const intermediate = await issueCertificate({
    name: 'Fake Intermediate',
    isAuthority: true,
    markerOid: intermediateOid,
    issuer: root,
  });
  const leaf = await issueCertificate({
    name: 'Fake App Store',
    isAuthority: false,
    markerOid: leafOid,
    issuer: intermediate,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );

  return {
    rootCertificate: new X509Certificate(root.der),
    x5c,
    signPayload: (payload: object, chain = x5c) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c: chain })
        .sign(leaf.privateKey),
  };
}
