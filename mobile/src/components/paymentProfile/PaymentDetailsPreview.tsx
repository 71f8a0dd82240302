import {
  createPaymentDetails,
  createPaymentProfileFormSchema,
  type PaymentProfileFormInput,
} from '@morocota/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPaymentDetails } from '../../i18n/requestMessages';
import { tw } from '../../theme';
import FieldLabel from '../common/FieldLabel';
import MessagePreview from '../requests/MessagePreview';

type Props = { input: Partial<PaymentProfileFormInput> };

/** Renders nothing until `input` is valid. */
export default function PaymentDetailsPreview({ input }: Props) {
  const { t } = useTranslation();
  const [schema] = useState(createPaymentProfileFormSchema);
  const { error, value } = schema.validate(input);
  if (error !== undefined) {
    return null;
  }
  return (
    <View style={tw`mt-2 gap-1.5`}>
      <FieldLabel text={t('paymentProfile.preview')} />
      <MessagePreview
        text={formatPaymentDetails(createPaymentDetails(value), t)}
      />
    </View>
  );
}
