import { exportPKCS8 } from 'jose';

export interface Certificate {
  key: string;
  cert: string;
}

/** A server's certificate for one IP address, signed by itself, in PEM. It lasts a year. */
export async function selfSigned(address: string): Promise<Certificate> {
  // The polyfill must run first, and a bundler may reorder static imports.
  await import('reflect-metadata');
  const x509 = await import('@peculiar/x509');
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: 'CN=Bookstore sandbox',
    keys,
    signingAlgorithm: algorithm,
    extensions: [
      new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: address }]),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    ],
  });
  return { key: await exportPKCS8(keys.privateKey), cert: certificate.toString('pem') };
}
