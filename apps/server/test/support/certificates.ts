import { generateKeyPairSync, randomInt } from 'node:crypto';
import jsrsasign from 'jsrsasign';

export function generateEcKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Creates a P-256 certificate that issuer signs, or a self-signed one. */
export function createCertificate(commonName, extensions, issuer) {
  const { privateKey, publicKey } = generateEcKeys();
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: randomInt(1, 2 ** 30) },
    issuer: { str: `/CN=${issuer?.commonName ?? commonName}` },
    subject: { str: `/CN=${commonName}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? privateKey,
  });
  return { commonName, key: privateKey, cert: certificate.getPEM() };
}

export function createLoopbackCertificate() {
  return createCertificate('loopback', [{ extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] }]);
}
