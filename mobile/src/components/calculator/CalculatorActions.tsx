import type { ForeignCurrency } from '@morocota/core';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import StyledText from '../common/StyledText';

type Props = {
  currency: ForeignCurrency;
  hasResult: boolean;
  isCustomRate: boolean;
  /** The foreign amount is outside the limits of a request. */
  isOutOfRange: boolean;
  onShare: () => void;
  onCharge: () => void;
};

export default memo(function CalculatorActions({
  currency,
  hasResult,
  isCustomRate,
  isOutOfRange,
  onShare,
  onCharge,
}: Props) {
  const { t } = useTranslation();
  const isChargeRefused = isCustomRate || isOutOfRange;
  return (
    <>
      <ButtonRow>
        <Button
          icon={MessageCircle}
          label={t('common.share')}
          isDisabled={!hasResult}
          onPress={onShare}
        />
        <Button
          variant="secondary"
          icon={HandCoins}
          label={t('calculator.charge')}
          isDisabled={!hasResult || isChargeRefused}
          onPress={onCharge}
        />
      </ButtonRow>
      {isChargeRefused && (
        <StyledText variant="caption" color="tertiary" align="center">
          {isCustomRate
            ? t('calculator.chargeNeedsPublishedRate')
            : t('calculator.chargeOutOfRange', { currency })}
        </StyledText>
      )}
    </>
  );
});
