import {
  isAmountWithinLimit,
  type Conversion,
  type ForeignCurrency,
  type RateChoice,
} from '@morocota/core';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import StyledText from '../../components/common/StyledText';
import type { RequestPrefill } from '../../navigation/routes';

type Props = {
  conversion: Conversion | null;
  currency: ForeignCurrency;
  rateChoice: RateChoice;
  onShare: () => void;
  onCharge: (prefill: RequestPrefill) => void;
};

export default function CalculatorActions({
  conversion,
  currency,
  rateChoice,
  onShare,
  onCharge,
}: Props) {
  const { t } = useTranslation();
  const prefill =
    conversion && createRequestPrefill(conversion, currency, rateChoice);
  const isOutOfRange = prefill !== null && !isAmountWithinLimit(prefill.amount);
  return (
    <>
      <ButtonRow>
        <Button
          icon={MessageCircle}
          label={t('common.share')}
          isDisabled={conversion === null}
          onPress={onShare}
        />
        <Button
          variant="secondary"
          icon={HandCoins}
          label={t('calculator.charge')}
          isDisabled={prefill === null || isOutOfRange}
          onPress={() => prefill && onCharge(prefill)}
        />
      </ButtonRow>
      {(rateChoice === 'CUSTOM' || isOutOfRange) && (
        <StyledText variant="caption" color="tertiary" align="center">
          {isOutOfRange
            ? t('calculator.chargeOutOfRange', { currency })
            : t('calculator.chargeNeedsPublishedRate')}
        </StyledText>
      )}
    </>
  );
}

function createRequestPrefill(
  { source, result }: Conversion,
  currency: ForeignCurrency,
  rateType: RateChoice,
): RequestPrefill | null {
  if (rateType === 'CUSTOM') {
    return null;
  }
  const [foreignMoney, bsMoney] =
    source.currency === 'VES' ? [result, source] : [source, result];
  return {
    amount: foreignMoney.amount,
    currency,
    rateType,
    sourceAmountBs: bsMoney.amount,
  };
}
