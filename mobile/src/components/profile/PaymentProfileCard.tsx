import {
  formatNationalId,
  formatPhone,
  type PaymentDetails,
} from '@morocota/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { colors, tw } from '../../theme';
import Card from '../common/Card';
import Placeholder from '../common/Placeholder';
import StyledText from '../common/StyledText';

type Props = {
  details: PaymentDetails | null;
  loadStatus: 'loading' | 'failed' | 'loaded';
  /** Shown beside the title. */
  badge: ReactNode;
  onPress: () => void;
};

export default function PaymentProfileCard({
  details,
  loadStatus,
  badge,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const isEmpty = details === null && loadStatus === 'loaded';
  const Icon = isEmpty ? Plus : Pencil;
  return (
    <Card isHighlighted onPress={onPress} style={tw`gap-1`}>
      <View style={tw`mb-1 flex-row items-center gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
          <StyledText color="secondary">
            {t('account.paymentProfile.title')}
          </StyledText>
          {badge}
        </View>
        <Icon size={20} color={isEmpty ? colors.accent : colors.secondary} />
      </View>
      {details !== null && (
        <>
          <StyledText variant="subtitle">
            {details.bankName}{' '}
            <Text style={tw`text-secondary`}>{details.bankCode}</Text>
          </StyledText>
          <View style={tw`flex-row flex-wrap`}>
            <StyledText color="secondary">{`${formatNationalId(details)} · `}</StyledText>
            <StyledText color="secondary">
              {formatPhone(details.phone)}
            </StyledText>
          </View>
        </>
      )}
      {isEmpty && (
        <>
          <StyledText variant="subtitle">
            {t('account.paymentProfile.emptyTitle')}
          </StyledText>
          <StyledText color="secondary">
            {t('account.paymentProfile.emptyMessage')}
          </StyledText>
        </>
      )}
      {loadStatus === 'loading' && (
        <>
          <Placeholder style={tw`h-6 w-36`} />
          <Placeholder style={tw`h-5 w-56`} />
        </>
      )}
      {loadStatus === 'failed' && (
        <StyledText color="warning">
          {t('account.paymentProfile.unavailable')}
        </StyledText>
      )}
    </Card>
  );
}
