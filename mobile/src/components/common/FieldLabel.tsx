import { tw } from '../../theme';
import StyledText from './StyledText';

type Props = { text: string };

/** The small label above a field or a group of rows. */
export default function FieldLabel({ text }: Props) {
  return (
    <StyledText color="secondary" weight="medium" style={tw`text-[13px]`}>
      {text}
    </StyledText>
  );
}
