import { X509Certificate, type KeyObject } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt } from 'jose';
import type { Validator } from '../upstream.js';

// Apple's root also certifies developers' keys. These extensions mark the
// certificates that sign App Store data.
const SIGNING_CERTIFICATE_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_CERTIFICATE_OID = '1.2.840.113635.100.6.2.1';

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(
    certificate.raw,
    Certificate,
  ).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === oid) ?? false;
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(
  { validFrom, validTo }: X509Certificate,
  timestampMs: number,
): boolean {
  return (
    Date.parse(validFrom) <= timestampMs && timestampMs <= Date.parse(validTo)
  );
}

/** Returns the leaf's key if `x5c` chains to `root`. The root in `x5c` is ignored. */
function getTrustedKey(
  x5c: string[],
  root: X509Certificate,
  signedAtMs: number,
): KeyObject {
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map(encoded => new X509Certificate(Buffer.from(encoded, 'base64')));
  const isTrusted =
    leaf !== undefined &&
    intermediate !== undefined &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_CERTIFICATE_OID) &&
    hasExtension(leaf, SIGNING_CERTIFICATE_OID) &&
    [leaf, intermediate, root].every(certificate =>
      isValidAt(certificate, signedAtMs),
    );
  if (!isTrusted) {
    throw new Error('x5c is not an App Store certificate chain');
  }
  return leaf.publicKey;
}

/** Returns the payload of `jws`, or undefined unless the App Store signed it and it passes `validator`. */
export async function verifySignedData<Payload extends { signedDate: number }>(
  jws: string,
  validator: Validator<Payload>,
  root: X509Certificate,
): Promise<Payload | undefined> {
  try {
    const payload: unknown = decodeJwt(jws);
    if (!validator.Check(payload)) {
      return undefined;
    }
    await compactVerify(
      jws,
      ({ x5c = [] }) => getTrustedKey(x5c, root, payload.signedDate),
      { algorithms: ['ES256'] },
    );
    return payload;
  } catch {
    return undefined;
  }
}
