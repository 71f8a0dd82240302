import { tw } from '../../theme';
import Placeholder from '../common/Placeholder';
import PlaceholderGroup from '../common/PlaceholderGroup';

/** Has the height of HistoryChart, so the range selector does not move. */
export default function ChartPlaceholder() {
  return (
    <PlaceholderGroup style={tw`h-76 gap-2`}>
      <Placeholder style={tw`mt-1 h-9 w-40`} />
      <Placeholder style={tw`h-4 w-32`} />
      <Placeholder style={tw`mt-2 flex-1 bg-raised`} />
    </PlaceholderGroup>
  );
}
