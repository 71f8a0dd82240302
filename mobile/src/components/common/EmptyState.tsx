import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { tw } from '../../theme';
import Button from './Button';
import IconCircle from './IconCircle';
import StyledText from './StyledText';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
};

/** An empty or error state, centred in the space that remains. */
export default function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={tw`grow items-center justify-center gap-2 px-4 py-8`}>
      <IconCircle icon={icon} size={80} />
      <StyledText
        role="heading"
        variant="subtitle"
        align="center"
        style={tw`mt-2 text-[20px]`}
      >
        {title}
      </StyledText>
      <StyledText color="secondary" align="center" style={tw`max-w-80`}>
        {message}
      </StyledText>
      {action && <Button {...action} style={tw`mt-3 min-w-55`} />}
    </View>
  );
}
