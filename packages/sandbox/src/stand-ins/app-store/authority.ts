import { exportPKCS8, importPKCS8, SignJWT } from 'jose';

const YEAR_MS = 365 * 24 * 3_600_000;
const ASN1_NULL = new Uint8Array([5, 0]);

/** A certificate chain shaped like Apple's, under a root of its own that nothing else trusts. */
export interface Authority {
  /** Leaf, intermediate and root, as base64. */
  chain: [string, string, string];
  leafKey: string;
}

interface Holder {
  name: string;
  keys: CryptoKeyPair;
  certificate: string;
}

interface Terms {
  issuer?: Holder;
  isAuthority?: boolean;
  /** The id of Apple's extension for this kind of certificate. */
  mark?: string;
  notAfter?: Date;
}

async function issue(role: string, { issuer, isAuthority = false, mark, notAfter }: Terms): Promise<Holder> {
  // The polyfill must run first, and a bundler may reorder static imports.
  await import('reflect-metadata');
  const { BasicConstraintsExtension, Extension, X509CertificateGenerator } = await import('@peculiar/x509');

  const name = `CN=Stand-in App Store ${role}`;
  const curve = { name: 'ECDSA', namedCurve: role === 'leaf' ? 'P-256' : 'P-384' };
  const keys = await crypto.subtle.generateKey(curve, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: notAfter ?? new Date(Date.now() + 20 * YEAR_MS),
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, keys, certificate: certificate.toString('base64') };
}

export function createRoot(): Promise<Holder> {
  return issue('root', { isAuthority: true });
}

/** `changes` spoil the chain, for testing a verifier. */
export async function createAuthority(
  root: Holder,
  changes: { intermediate?: Terms; leaf?: Terms } = {},
): Promise<Authority> {
  const intermediate = await issue('intermediate', {
    issuer: root,
    isAuthority: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = await issue('leaf', {
    issuer: intermediate,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  return {
    chain: [leaf.certificate, intermediate.certificate, root.certificate],
    leafKey: await exportPKCS8(leaf.keys.privateKey),
  };
}

export async function signAs({ chain, leafKey }: Authority, payload: object): Promise<string> {
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c: chain })
    .sign(await importPKCS8(leafKey, 'ES256'));
}
