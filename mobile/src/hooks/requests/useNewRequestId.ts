import { useState } from 'react';
import { createId } from '../../store/createId';

/** One ID per form, so that every submission of that form targets one request. */
export function useNewRequestId(prefilledId: string | undefined): string {
  const [requestId] = useState(() => prefilledId ?? createId());
  return requestId;
}
