import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';

import { PRO_PRODUCT_ID } from '@shortroll/contract';
import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

export const TEST_APPLE_ID = 1234567890;
const APP_FIELDS = { bundleId: 'com.shortroll.app', environment: 'Production' };

const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };
/** Apple's verifier requires these two marker extensions. Their value is an ASN.1 NULL. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

interface Certificate {
  name: string;
  privateKey: string;
  der: Buffer;
}

/** Without `issuer`, the certificate is self-signed. */
function createCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: Certificate,
): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs payloads as the App Store does, with a new three-certificate ES256 chain. */
export function createAppStoreSigner() {
  const root = createCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: object): string {
    return jsonwebtoken.sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, {
      algorithm: 'ES256',
      header: { alg: 'ES256', x5c },
    });
  }

  return {
    rootCertificate: root.der,
    signTransaction: (fields: object = {}) =>
      signPayload({
        ...APP_FIELDS,
        productId: PRO_PRODUCT_ID,
        originalTransactionId: randomUUID(),
        purchaseDate: Date.UTC(2025, 0, 1),
        ...fields,
      }),
    signNotification: (notificationType: string, signedTransactionInfo?: string) =>
      signPayload({
        notificationType,
        data: { ...APP_FIELDS, appAppleId: TEST_APPLE_ID, signedTransactionInfo },
      }),
  };
}
