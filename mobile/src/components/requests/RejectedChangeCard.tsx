import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import Button from '../common/Button';
import StyledText from '../common/StyledText';
import { useAnnouncement } from '../common/useAnnouncement';

export type RejectedChange = {
  entryId: string;
  title: string;
  /** The client and the values that were entered. */
  subject: string;
  reason: string;
  canRetry: boolean;
};

type Props = {
  change: RejectedChange;
  onRetry: () => void;
  onDiscard: () => void;
};

export default function RejectedChangeCard({
  change,
  onRetry,
  onDiscard,
}: Props) {
  const { t } = useTranslation();
  useAnnouncement(change.title);
  return (
    <View style={tw`flex-row gap-2.5 rounded-lg bg-decrease-tint px-3 pt-3`}>
      <CloudAlert size={18} color={colors.decrease} />
      <View style={tw`flex-1`}>
        <View accessible style={tw`gap-0.5`}>
          <StyledText color="decrease" weight="semibold">
            {change.title}
          </StyledText>
          <StyledText>{change.subject}</StyledText>
          <StyledText color="secondary" style={tw`text-[13px]`}>
            {change.reason}
          </StyledText>
        </View>
        <View style={tw`flex-row flex-wrap gap-x-6`}>
          {change.canRetry && (
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
          <Button
            variant="link"
            label={t('requests.sync.discard')}
            onPress={onDiscard}
          />
        </View>
      </View>
    </View>
  );
}
