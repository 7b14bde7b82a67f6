// Importing this module gives the test server the real App Store verifier, trusting a certificate chain made here.
import { generateKeyPairSync, randomInt, X509Certificate } from 'node:crypto';

import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { beforeEach, onTestFinished } from 'vitest';

import { createAppStoreVerifier } from '../src/integrations/receipts/appStoreVerifier.ts';
import { startHttpServer } from '../src/server.ts';
import { visitorApi } from './apiClient.ts';
import { dependencies } from './testServer.ts';

const APP = { bundleId: 'com.qareeb.app', appAppleId: 1234 };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };

/** Without `issuer`, the certificate is self-signed. */
function issueCertificate(commonName, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { commonName, privateKey };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.commonName}` },
    subject: { str: `/CN=${commonName}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { commonName, privateKey, pem: certificate.getPEM() };
}

/** `extensions` are added to the intermediate and the leaf certificate. */
export function createCertificateChain(extensions = []) {
  const root = issueCertificate('Test root', [CA_EXTENSION]);
  const intermediate = issueCertificate('Test intermediate', [CA_EXTENSION, INTERMEDIATE_MARKER, ...extensions], root);
  const leaf = issueCertificate('Test leaf', [LEAF_MARKER, ...extensions], intermediate);
  const x5c = [leaf, intermediate, root].map(({ pem }) => new X509Certificate(pem).raw.toString('base64'));
  return { rootCertificate: root.pem, x5c, privateKey: leaf.privateKey };
}

const trustedChain = createCertificateChain();

function signPayload(payload, { x5c = trustedChain.x5c, privateKey = trustedChain.privateKey } = {}) {
  return new SignJWT({ signedDate: Date.now(), ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(privateKey);
}

export function buildAppStoreTransaction(buyer, fields = {}) {
  return {
    transactionId: String(randomInt(2 ** 47)),
    bundleId: APP.bundleId,
    environment: 'Production',
    type: 'Consumable',
    productId: 'coins_100',
    appAccountToken: buyer.id,
    ...fields,
  };
}

/** `signer` replaces the `x5c` or the `privateKey` of the trusted chain. */
export async function postAppStoreReceipt(user, transaction, { signer, orderId } = {}) {
  const receipt = await signPayload(transaction, signer);
  return user.api.post('/wallet/purchases').send({ platform: 'ios', receipt, orderId });
}

export async function postAppStoreNotification(
  notificationType,
  transaction,
  { signedAt = '2027-03-01', signer } = {},
) {
  const { bundleId, environment } = transaction;
  const data = {
    bundleId,
    environment,
    appAppleId: environment === 'Production' ? APP.appAppleId : undefined,
    signedTransactionInfo: await signPayload(transaction),
  };
  const signedPayload = await signPayload({ notificationType, data, signedDate: Date.parse(signedAt) }, signer);
  return visitorApi.post('/wallet/app-store-notifications').send({ signedPayload });
}

/** Makes the server check OCSP for a chain whose loopback responder answers 503, and returns that chain. */
export async function startOcspOutage() {
  const responder = await startHttpServer(
    (_request, response) => response.writeHead(503, { Connection: 'close' }).end(),
    { host: '127.0.0.1', port: 0 },
  );
  onTestFinished(responder.stopServer);

  const chain = createCertificateChain([{ extname: 'authorityInfoAccess', array: [{ ocsp: responder.url }] }]);
  const ios = createAppStoreVerifier({ ...APP, rootCertificate: chain.rootCertificate, enablesOcsp: true });
  dependencies.receiptVerifiers = { ios };
  return chain;
}

beforeEach(() => {
  const ios = createAppStoreVerifier({ ...APP, rootCertificate: trustedChain.rootCertificate, enablesOcsp: false });
  dependencies.receiptVerifiers = { ios };
});
