import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, tw } from '../../theme';
import FieldError from '../common/FieldError';
import TextField from '../common/TextField';
import Touchable from '../common/Touchable';

type Props = {
  text: string;
  error: string | null;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

export default function MessageField({
  text,
  error,
  canSend,
  onChangeText,
  onSend,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FieldError message={error} />
      <View style={tw`flex-row items-end gap-2`}>
        <View style={tw`flex-1`}>
          <TextField
            isLabelHidden
            label={t('assistant.messageLabel')}
            placeholder={t('assistant.placeholder')}
            value={text}
            onChangeText={onChangeText}
            multiline
            // The placeholder does not add lines; typed text does, up to max-h.
            numberOfLines={text === '' ? 1 : undefined}
            returnKeyType="send"
            submitBehavior="submit"
            onSubmitEditing={onSend}
            style={tw`max-h-28 py-3`}
          />
        </View>
        <Touchable
          aria-label={t('assistant.send')}
          disabled={!canSend}
          onPress={onSend}
          style={[
            tw`h-12 w-12 items-center justify-center rounded-lg bg-accent`,
            !canSend && tw`opacity-40`,
          ]}
        >
          <ArrowUp size={22} color={colors.background} />
        </Touchable>
      </View>
    </>
  );
}
