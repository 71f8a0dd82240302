import { markDraftSaved } from '@morocota/core';
import { useStoredMessages } from './useStoredMessages';

/** Returns a function that closes the draft saved as `requestId`. It never rejects. */
export function useMarkDraftSaved(): (requestId: string) => Promise<void> {
  const { updateValue } = useStoredMessages();
  return requestId =>
    updateValue(messages => markDraftSaved(messages, requestId))
      // Without the flag, the fixed mutation ID still prevents a second request.
      .catch(() => {});
}
