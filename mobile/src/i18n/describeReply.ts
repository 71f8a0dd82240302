import { convertToBs, formatBs, type AssistantReply } from '@morocota/core';
import type { TFunction } from 'i18next';
import { describeConversion } from './describeConversion';
import { translateValidationError } from './translateValidationError';

/** Returns the sentence of a text reply, or the spoken summary of a card. */
export function describeReply(reply: AssistantReply, t: TFunction): string {
  switch (reply.type) {
    case 'sentence':
      return t(`assistant.sentences.${reply.key}`);
    case 'invalid':
      return t('assistant.invalid', {
        cause: translateValidationError(reply.errorCode, t),
      });
    case 'conversion':
      return describeConversion(reply.conversion, reply, t);
    case 'draft':
      return [
        t('assistant.draft.unsaved'),
        t('assistant.draft.title', { clientLabel: reply.details.clientLabel }),
        formatBs(convertToBs(reply.price.amount, reply.rate.value)),
      ].join(', ');
    case 'rates':
      return [
        ...reply.rates.map(
          ({ key, value }) =>
            `${t(`common.rateName.${key}`)} ${formatBs(value)}`,
        ),
        ...(reply.gap
          ? [`${t('common.gap')} ${formatBs(reply.gap.gapBs)}`]
          : []),
      ].join(', ');
  }
}
