import { fetch, type RequestInit } from 'undici';

const DEFAULT_TIMEOUT_MS = 15_000;
/** BCV's page, the largest response, is about 150 kB. */
export const MAX_BODY_BYTES = 2_000_000;

type DownloadOptions = RequestInit & { timeoutMs?: number };

/**
 * Returns the decompressed response body. Throws on a status outside 2xx, a
 * body above MAX_BODY_BYTES, or a transfer that takes longer than `timeoutMs`.
 */
export async function downloadBody(
  url: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...requestInit }: DownloadOptions = {},
): Promise<Buffer> {
  const response = await fetch(url, {
    ...requestInit,
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`${url} responded with status ${response.status}.`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new Error(`Body of ${url} exceeds ${MAX_BODY_BYTES} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
