import { tw } from '../../theme';
import StyledText from './StyledText';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string | null };

export default function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (message === null) {
    return null;
  }
  return (
    <StyledText variant="caption" color="decrease" style={tw`text-[13px]`}>
      {message}
    </StyledText>
  );
}
