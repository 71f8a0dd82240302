import type { ClipboardService } from '../../mobile/src/services/services';

export type FakeClipboardService = ClipboardService & {
  getCopiedText: () => string | null;
};

export function createFakeClipboardService(): FakeClipboardService {
  let copiedText: string | null = null;
  return {
    copyText: text => {
      copiedText = text;
    },
    getCopiedText: () => copiedText,
  };
}
