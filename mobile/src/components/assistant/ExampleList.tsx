import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colors, tw } from '../../theme';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import StyledText from '../common/StyledText';

type Props = { onSelect: (text: string) => void };

const EXAMPLES = [
  { key: 'rate', icon: ChartLine },
  { key: 'conversion', icon: Calculator },
  { key: 'draft', icon: ReceiptText },
] as const;

/** The empty chat. */
export default function ExampleList({ onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow justify-center gap-2 px-4 py-1`}
    >
      <View style={tw`mb-2 items-center gap-1.5`}>
        <IconCircle icon={Sparkles} />
        <StyledText role="heading" variant="subtitle" align="center">
          {t('assistant.emptyTitle')}
        </StyledText>
        <StyledText color="secondary" align="center" style={tw`max-w-70`}>
          {t('assistant.emptyMessage')}
        </StyledText>
      </View>
      {EXAMPLES.map(({ key, icon: Icon }) => {
        const text = t(`assistant.examples.${key}`);
        return (
          <Card
            key={key}
            onPress={() => onSelect(text)}
            style={tw`min-h-11 flex-row items-center gap-3 py-2.5`}
          >
            <Icon size={18} color={colors.accent} />
            <StyledText style={tw`flex-1`}>{text}</StyledText>
          </Card>
        );
      })}
    </ScrollView>
  );
}
