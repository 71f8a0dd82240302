import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { tw } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';
import StyledText from '../common/StyledText';

type Props = { onAccept: () => void; onOpenPrivacy: () => void };

const TERMS = [
  { key: 'sent', icon: Sparkles },
  { key: 'notSent', icon: ShieldCheck },
  { key: 'age', icon: UserRoundCheck },
] as const;

export default function ConsentCard({ onAccept, onOpenPrivacy }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={tw`grow justify-center px-4 py-1`}>
      <Card isHighlighted style={tw`gap-3 pb-1`}>
        <StyledText role="heading" variant="subtitle">
          {t('assistant.consent.title')}
        </StyledText>
        {TERMS.map(({ key, icon }) => (
          <View key={key} style={tw`flex-row items-center gap-3`}>
            <IconCircle icon={icon} size={36} />
            <StyledText color="secondary" style={tw`flex-1`}>
              {t(`assistant.consent.${key}`)}
            </StyledText>
          </View>
        ))}
        <View style={tw`mt-1 gap-1`}>
          <Button label={t('assistant.consent.accept')} onPress={onAccept} />
          <Button
            variant="link"
            label={t('assistant.consent.privacy')}
            onPress={onOpenPrivacy}
          />
        </View>
      </Card>
    </ScrollView>
  );
}
