import { exportPKCS8, importPKCS8, SignJWT } from 'jose';

const YEAR_MS = 365 * 24 * 3_600_000;
const ASN1_NULL = new Uint8Array([5, 0]);

/** A certificate chain shaped like Apple's, under a root of its own that nothing else trusts. */
export interface Authority {
  /** Leaf, intermediate and root, as base64. */
  chain: [string, string, string];
  leafKey: string;
}

/** Each option spoils the chain in one way, for testing a verifier. */
interface Flaws {
  expired?: 'leaf' | 'intermediate' | 'root';
  unmarked?: 'leaf' | 'intermediate';
  intermediateIsNoAuthority?: boolean;
}

export async function createAuthority(flaws: Flaws = {}): Promise<Authority> {
  // The polyfill must run first, and a bundler may reorder static imports.
  await import('reflect-metadata');
  const { BasicConstraintsExtension, Extension, X509CertificateGenerator } = await import('@peculiar/x509');

  async function issue(
    role: 'leaf' | 'intermediate' | 'root',
    mark: string | null,
    issuer?: { name: string; keys: CryptoKeyPair },
  ): Promise<{ name: string; keys: CryptoKeyPair; certificate: string }> {
    const name = `CN=Stand-in App Store ${role}`;
    const curve = { name: 'ECDSA', namedCurve: role === 'leaf' ? 'P-256' : 'P-384' };
    const keys = await crypto.subtle.generateKey(curve, true, ['sign', 'verify']);
    const isAuthority = role === 'root' || (role === 'intermediate' && !flaws.intermediateIsNoAuthority);
    const certificate = await X509CertificateGenerator.create({
      subject: name,
      issuer: issuer?.name ?? name,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
      notBefore: new Date(Date.now() - 2 * YEAR_MS),
      notAfter: new Date(Date.now() + (flaws.expired === role ? -1 : 20) * YEAR_MS),
      extensions: [
        new BasicConstraintsExtension(isAuthority, undefined, true),
        ...(mark && flaws.unmarked !== role ? [new Extension(mark, false, ASN1_NULL)] : []),
      ],
    });
    return { name, keys, certificate: certificate.toString('base64') };
  }

  const root = await issue('root', null);
  const intermediate = await issue('intermediate', '1.2.840.113635.100.6.2.1', root);
  const leaf = await issue('leaf', '1.2.840.113635.100.6.11.1', intermediate);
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
