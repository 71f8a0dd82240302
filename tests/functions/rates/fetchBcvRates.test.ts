import { renderBcvPage } from '../../../dev/fakes/rateSourceResponses';
import { fetchBcvRates } from '../../../functions/src/rates/fetchBcvRates';
import { createCertificate } from './createCertificate';
import { setUpLoopbackServers } from './loopbackServers';

const RATES = { valueDate: '2027-01-04', usdBs: 950.7704, eurBs: 1009.7181648 };

const startServer = setUpLoopbackServers();
const root = createCertificate({ commonName: 'Root' });
const intermediate = createCertificate({ commonName: 'OV', issuer: root });
const wrongIntermediate = createCertificate({ commonName: 'DV', issuer: root });

function createLeaf(options = {}) {
  return createCertificate({
    commonName: 'BCV',
    issuer: intermediate,
    ipAddress: '127.0.0.1',
    ...options,
  });
}

async function startSources({
  leaf = createLeaf(),
  sentIntermediate = wrongIntermediate,
  download = intermediate.der,
} = {}) {
  return {
    bcvUrl: await startServer(
      (_, response) => response.end(renderBcvPage(RATES)),
      { key: leaf.privateKey, cert: leaf.pem + sentIntermediate.pem },
    ),
    bcvIntermediateUrl: await startServer((_, response) =>
      response.end(download),
    ),
  };
}

test('a chain with the wrong intermediate verifies with the downloaded one', async () => {
  const settings = await startSources();

  await expect(fetchBcvRates(settings, [root.pem])).resolves.toEqual(RATES);
});

test('a complete chain does not depend on the download', async () => {
  const settings = await startSources({
    sentIntermediate: intermediate,
    download: '',
  });

  await expect(fetchBcvRates(settings, [root.pem])).resolves.toEqual(RATES);
});

test("Node's root certificates are the default", async () => {
  await expect(fetchBcvRates(await startSources())).rejects.toThrow(
    'Certificate failure: no root certificate signed',
  );
});

test('an intermediate from another key with the name of the root is refused', async () => {
  const otherRoot = createCertificate({ commonName: 'Root' });
  const issuer = createCertificate({ commonName: 'OV', issuer: otherRoot });
  const settings = await startSources({
    leaf: createLeaf({ issuer }),
    download: issuer.der,
  });

  await expect(fetchBcvRates(settings, [root.pem])).rejects.toThrow(
    'Certificate failure: no root certificate signed',
  );
});

test('the downloaded intermediate is not trusted by other clients', async () => {
  const settings = await startSources();
  await fetchBcvRates(settings, [root.pem]);

  await expect(fetch(settings.bcvUrl)).rejects.toMatchObject({
    cause: { code: 'UNABLE_TO_VERIFY_LEAF_SIGNATURE' },
  });
});

test('a download that is not a certificate is a certificate failure', async () => {
  const settings = await startSources({ download: '<html></html>' });

  await expect(fetchBcvRates(settings, [root.pem])).rejects.toThrow(
    /^Certificate failure: .* did not return a certificate/,
  );
});

test.each([
  ['is expired', { expiresInMs: -60_000 }],
  ['names another host', { ipAddress: '127.0.0.2' }],
  ['is self-signed', { issuer: null }],
])(
  'a server certificate that %s is a certificate failure',
  async (_, options) => {
    const settings = await startSources({ leaf: createLeaf(options) });

    await expect(fetchBcvRates(settings, [root.pem])).rejects.toThrow(
      /^Certificate failure: .* does not verify/,
    );
  },
);
