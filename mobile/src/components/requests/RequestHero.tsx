import {
  formatDecimal,
  formatMoney,
  getDisplayedAmount,
  isPartlyPaid,
  type PaymentRequest,
} from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';

type Props = { request: PaymentRequest; isSyncPending: boolean };

export default function RequestHero({ request, isSyncPending }: Props) {
  const { t } = useTranslation();
  const { status, currency, clientLabel } = request;
  const balance = getDisplayedAmount(request);
  const amount = formatMoney(balance.amount, currency);

  return (
    <View accessible style={tw`items-center gap-1 pb-1`}>
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        <Badge
          text={t(`requests.status.${status}`)}
          tone={status === 'paid' ? 'increase' : 'warning'}
        />
        {isSyncPending && (
          <Badge text={t('requests.sync.status.pending')} tone="neutral" />
        )}
      </View>
      <AmountText
        text={formatDecimal(balance.amountBs)}
        unit="Bs"
        align="center"
        maxFontSize={38}
      />
      <StyledText color="secondary" align="center">
        {isPartlyPaid(request)
          ? t('requests.detail.balance', { amount })
          : amount}
        {` · ${clientLabel}`}
      </StyledText>
    </View>
  );
}
