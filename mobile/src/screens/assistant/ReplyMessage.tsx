import type { AssistantMessage, ConversionReply } from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConversionReplyCard from '../../components/assistant/ConversionReplyCard';
import RatesReplyCard from '../../components/assistant/RatesReplyCard';
import ReplyBubble from '../../components/assistant/ReplyBubble';
import StyledText from '../../components/common/StyledText';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { describeConversion } from '../../i18n/describeConversion';
import { describeReply } from '../../i18n/describeReply';
import type {
  CalculatorPrefill,
  TabScreenProps,
} from '../../navigation/routes';
import { tw } from '../../theme';
import DraftMessage from './DraftMessage';

type Props = { message: AssistantMessage };

export default function ReplyMessage({ message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Assistant'>['navigation']>();
  const { sendText } = useWhatsApp();
  const { reply } = message;

  switch (reply.type) {
    case 'rates':
      return (
        <RatesReplyCard
          reply={reply}
          onOpenHistory={rateKey => navigation.navigate('History', { rateKey })}
        />
      );
    case 'conversion':
      return (
        <ConversionReplyCard
          reply={reply}
          onShare={() =>
            sendText(describeConversion(reply.conversion, reply, t), null)
          }
          onOpenCalculator={() =>
            navigation.navigate('Calculator', { prefill: createPrefill(reply) })
          }
        />
      );
    case 'draft':
      return <DraftMessage message={message} draft={reply} />;
    case 'sentence':
    case 'invalid':
      return (
        <ReplyBubble>
          <StyledText style={tw`text-[15px]`}>
            {describeReply(reply, t)}
          </StyledText>
        </ReplyBubble>
      );
  }
}

function createPrefill(reply: ConversionReply): CalculatorPrefill {
  const { amount, direction, currency, rateType, rateUsed } = reply;
  const customRate = rateType === 'CUSTOM' ? rateUsed : undefined;
  return { amount, direction, currency, rateType, customRate };
}
