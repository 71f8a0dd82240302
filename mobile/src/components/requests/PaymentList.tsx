import {
  formatBs,
  formatDay,
  getCaracasDay,
  getCreditedBs,
  type PartialPayment,
  type PaymentRequest,
} from '@morocota/core';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import FieldLabel from '../common/FieldLabel';
import RoundButton from '../common/RoundButton';
import RowGroup from '../common/RowGroup';
import StyledText from '../common/StyledText';

type Props = {
  request: PaymentRequest;
  onRemove: (payment: PartialPayment) => void;
};

export default function PaymentList({ request, onRemove }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  function describePayment(payment: PartialPayment): string {
    const { paidAt, reference, amountBs } = payment;
    const creditedBs = getCreditedBs(payment, request.rateUsed);
    return [
      formatDay(getCaracasDay(paidAt), 'short', language),
      reference && t('requests.detail.payment.referenceValue', { reference }),
      creditedBs !== amountBs &&
        t('requests.detail.payment.credited', {
          amountBs: formatBs(creditedBs),
        }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <View style={tw`gap-1.5`}>
      <FieldLabel text={t('requests.detail.payment.heading')} />
      <RowGroup>
        {request.payments.map(payment => (
          <View key={payment.id} style={tw`-mr-2.5 flex-row items-center`}>
            <View accessible style={tw`flex-1 py-2.5`}>
              <StyledText weight="semibold">
                {formatBs(payment.amountBs)}
              </StyledText>
              <StyledText variant="caption" color="secondary">
                {describePayment(payment)}
              </StyledText>
            </View>
            {request.status === 'pending' && (
              <RoundButton
                variant="plain"
                icon={X}
                label={t('requests.detail.payment.remove', {
                  amountBs: formatBs(payment.amountBs),
                })}
                onPress={() => onRemove(payment)}
              />
            )}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
