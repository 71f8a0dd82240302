import { formatMoney, type ConversionReply } from '@morocota/core';
import Calculator from 'lucide-react-native/icons/calculator';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRate } from '../../i18n/describeRate';
import { tw } from '../../theme';
import AmountText from '../common/AmountText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import RoundButton from '../common/RoundButton';
import StyledText from '../common/StyledText';

type Props = {
  reply: ConversionReply;
  onShare: () => void;
  onOpenCalculator: () => void;
};

export default function ConversionReplyCard({
  reply,
  onShare,
  onOpenCalculator,
}: Props) {
  const { t } = useTranslation();
  const { source, result } = reply.conversion;
  return (
    <Card style={tw`pb-1`}>
      <View accessible>
        <StyledText color="secondary">
          {formatMoney(source.amount, source.currency)}
        </StyledText>
        <AmountText
          text={formatMoney(result.amount, result.currency)}
          color="accent"
          maxFontSize={26}
        />
      </View>
      <View style={tw`-mr-3 flex-row items-center`}>
        <View style={tw`flex-1 items-start gap-1 py-2`}>
          <StyledText variant="caption" color="tertiary">
            {describeRate(reply, t)}
          </StyledText>
          {reply.isStale && <Badge tone="warning" text={t('common.stale')} />}
        </View>
        <RoundButton
          variant="plain"
          icon={Calculator}
          label={t('assistant.openCalculator')}
          onPress={onOpenCalculator}
        />
        <RoundButton
          variant="plain"
          icon={Share2}
          label={t('common.share')}
          onPress={onShare}
        />
      </View>
    </Card>
  );
}
