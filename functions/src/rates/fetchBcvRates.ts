import { X509Certificate } from 'node:crypto';
import tls from 'node:tls';
import { Agent } from 'undici';
import type { RateSourceSettings } from '../serverDependencies';
import { downloadBody } from './downloadBody';
import { parseBcvPage, type BcvRates } from './parseBcvPage';

type BcvSettings = Pick<RateSourceSettings, 'bcvUrl' | 'bcvIntermediateUrl'>;

/** Matches the codes that Node gives to certificate verification errors. */
const CERTIFICATE_ERROR_CODE = /CERT|LEAF_SIGNATURE/;

/**
 * BCV's server sends the wrong intermediate certificate. After a verification
 * error the request is repeated, still verified, with the right intermediate.
 */
export async function fetchBcvRates(
  { bcvUrl, bcvIntermediateUrl }: BcvSettings,
  rootCertificates: readonly string[] = tls.rootCertificates,
): Promise<BcvRates> {
  try {
    return await fetchWithCertificates(bcvUrl, rootCertificates);
  } catch (error) {
    if (!isCertificateError(error)) {
      throw error;
    }
  }
  const intermediate = await downloadIntermediate(
    bcvIntermediateUrl,
    rootCertificates,
  );
  try {
    return await fetchWithCertificates(bcvUrl, [
      ...rootCertificates,
      intermediate,
    ]);
  } catch (error) {
    throw isCertificateError(error)
      ? new Error(
          `Certificate failure: ${bcvUrl} does not verify with the intermediate from ${bcvIntermediateUrl}.`,
          { cause: error },
        )
      : error;
  }
}

async function fetchWithCertificates(
  url: string,
  trustedCertificates: readonly string[],
): Promise<BcvRates> {
  const dispatcher = new Agent({ connect: { ca: [...trustedCertificates] } });
  try {
    return parseBcvPage((await downloadBody(url, { dispatcher })).toString());
  } finally {
    await dispatcher.destroy();
  }
}

/** The download is plain HTTP, so only a root's signature makes it trustworthy. */
async function downloadIntermediate(
  url: string,
  rootCertificates: readonly string[],
): Promise<string> {
  let intermediate: X509Certificate;
  try {
    intermediate = new X509Certificate(await downloadBody(url));
  } catch (error) {
    throw new Error(
      `Certificate failure: ${url} did not return a certificate.`,
      { cause: error },
    );
  }
  const isSignedByRoot = rootCertificates
    .map(pem => new X509Certificate(pem))
    .some(
      root =>
        intermediate.checkIssued(root) && intermediate.verify(root.publicKey),
    );
  if (!isSignedByRoot) {
    throw new Error(
      `Certificate failure: no root certificate signed the intermediate from ${url}.`,
    );
  }
  return intermediate.toString();
}

function isCertificateError(error: unknown): boolean {
  const { cause } = error as { cause?: { code?: string } };
  return CERTIFICATE_ERROR_CODE.test(cause?.code ?? '');
}
