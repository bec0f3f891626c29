import type { X509Certificate as Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importSPKI } from 'jose';
import { z } from 'zod';

import { InvalidReceipt } from '../store-purchase';

/** Apple Root CA - G3, a public certificate that is valid until 2039. */
export const APPLE_ROOT =
  'MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwSQXBwbGUgUm9vdCBDQSAtIEczMSYwJAYDVQQL' +
  'DB1BcHBsZSBDZXJ0aWZpY2F0aW9uIEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcNMTQwNDMw' +
  'MTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBSb290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRp' +
  'ZmljYXRpb24gQXV0aG9yaXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49AgEGBSuBBAAiA2IA' +
  'BJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtfTjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA/VhYDKX1DyxNB0cTddqX' +
  'l5dvMVztK517IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySrMA8GA1UdEwEB/wQFMAMBAf8w' +
  'DgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gAMGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWT' +
  'xnS4at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM6BgD56KyKA==';

/** Apple's root signs much else. These extensions mark the certificates that sign for the App Store. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const CLOCK_SKEW_MS = 60_000;

const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });
const datedSchema = z.object({ signedDate: z.number() });

async function isIssuedBy(certificate: Certificate, issuer: Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true })
  );
}

function isValidAt({ notBefore, notAfter }: Certificate, time: number): boolean {
  return notBefore.getTime() - CLOCK_SKEW_MS <= time && time <= notAfter.getTime() + CLOCK_SKEW_MS;
}

/** The payload of a JWS whose chain leads to `trustedRoot`. The root that the JWS brings is ignored. */
export async function verifySignedData<Payload>(
  jws: string,
  trustedRoot: string,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  // The polyfill must run first, and a bundler may reorder static imports.
  await import('reflect-metadata');
  const { BasicConstraintsExtension, X509Certificate } = await import('@peculiar/x509');
  const root = new X509Certificate(trustedRoot);
  try {
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const leaf = new X509Certificate(x5c[0]);
    const intermediate = new X509Certificate(x5c[1]);
    const payload = decodeJwt(jws);
    const { signedDate } = datedSchema.parse(payload);

    const isTrusted =
      intermediate.getExtension(BasicConstraintsExtension)?.ca &&
      intermediate.getExtension(INTERMEDIATE_MARK) &&
      leaf.getExtension(LEAF_MARK) &&
      [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate)) &&
      (await isIssuedBy(intermediate, root)) &&
      (await isIssuedBy(leaf, intermediate));
    if (!isTrusted) throw new Error('The certificate chain is not trusted');

    await compactVerify(jws, await importSPKI(leaf.publicKey.toString('pem'), 'ES256'), {
      algorithms: ['ES256'],
    });
    return schema.parse(payload);
  } catch (cause) {
    throw new InvalidReceipt('The App Store did not sign this for this app', { cause });
  }
}
