import {
  formatBs,
  formatMoney,
  formatPhone,
  type Quote,
  type RequestDetails,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRate } from '../../i18n/describeRate';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import StyledText from '../common/StyledText';

type Props = {
  status: keyof typeof BADGE_TONES;
  details: RequestDetails;
  /** Null if the saved request is deleted or not loaded. */
  quote: Quote | null;
  /** Notices and buttons. */
  children?: ReactNode;
};

const BADGE_TONES = {
  unsaved: 'neutral',
  pending: 'increase',
  paid: 'increase',
  rejected: 'decrease',
  deleted: 'neutral',
} as const;

export default function DraftCard({ status, details, quote, children }: Props) {
  const { t } = useTranslation();
  const { clientLabel, clientPhone, concept } = details;
  const isUnsaved = status === 'unsaved';
  return (
    <Card isHighlighted={isUnsaved} style={tw`gap-3`}>
      <View accessible style={tw`gap-1`}>
        <View style={tw`flex-row items-start gap-2`}>
          <StyledText weight="semibold" style={tw`flex-1`}>
            {t('assistant.draft.title', { clientLabel })}
          </StyledText>
          <Badge
            tone={BADGE_TONES[status]}
            text={t(`assistant.draft.${status}`)}
          />
        </View>
        {quote && (
          <>
            <AmountText
              text={formatBs(quote.amountBs)}
              color={isUnsaved ? 'accent' : 'primary'}
              maxFontSize={26}
            />
            <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
              <StyledText weight="medium">
                {formatMoney(quote.amount, quote.currency)}
              </StyledText>
              <StyledText variant="caption" color="tertiary" style={tw`shrink`}>
                {describeRate(quote, t)}
              </StyledText>
            </View>
          </>
        )}
        {concept !== '' && <StyledText color="secondary">{concept}</StyledText>}
        {clientPhone !== null && (
          <StyledText color="secondary">{formatPhone(clientPhone)}</StyledText>
        )}
      </View>
      {children}
    </Card>
  );
}
