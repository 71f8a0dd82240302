import { generateKeyPairSync, randomBytes, X509Certificate } from 'node:crypto';
import { DAY_MS } from '@morocota/core';
import forge from 'node-forge';

const IP_ADDRESS_NAME_TYPE = 7;

/** Creates a server certificate for `ipAddress`, or a CA without it. Self-signed without `issuer`. */
export function createCertificate({
  commonName,
  issuer = null,
  ipAddress = null,
  expiresInMs = DAY_MS,
}) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: commonName }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity.notBefore = new Date(Date.now() - 2 * DAY_MS);
  certificate.validity.notAfter = new Date(Date.now() + expiresInMs);
  certificate.setSubject(subject);
  certificate.setIssuer(issuer?.subject ?? subject);
  certificate.setExtensions([
    ipAddress
      ? {
          name: 'subjectAltName',
          altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: ipAddress }],
        }
      : { name: 'basicConstraints', cA: true },
  ]);
  certificate.sign(
    forge.pki.privateKeyFromPem(issuer?.privateKey ?? privateKey),
    forge.md.sha256.create(),
  );
  const pem = forge.pki.certificateToPem(certificate);
  return { subject, privateKey, pem, der: new X509Certificate(pem).raw };
}
