import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Placeholder from '../common/Placeholder';
import ReplyBubble from './ReplyBubble';

const DOT_INDEXES = [0, 1, 2];

export default function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <ReplyBubble>
      <View
        accessible
        role="progressbar"
        aria-label={t('assistant.typing')}
        style={tw`h-5 flex-row items-center gap-1.5`}
      >
        {DOT_INDEXES.map(index => (
          <Placeholder
            key={index}
            style={tw`h-2 w-2 rounded-full bg-secondary`}
          />
        ))}
      </View>
    </ReplyBubble>
  );
}
