import { tw } from '../../theme';
import Card from '../common/Card';
import StyledText from '../common/StyledText';

type Props = { text: string };

export default function MessagePreview({ text }: Props) {
  return (
    <Card style={tw`py-3`}>
      <StyledText style={tw`text-[13px]`}>{text}</StyledText>
    </Card>
  );
}
