import type { RateOverview } from '@morocota/core';
import { View } from 'react-native';
import type { TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import ChangeBadge from './ChangeBadge';

type Props = { overview: RateOverview; context: TextContext };

export default function RateCardHeader({ overview, context }: Props) {
  const { rate, changePct } = overview;
  return (
    <View
      style={tw`min-h-5.5 flex-row flex-wrap items-center justify-between gap-1`}
    >
      <StyledText color="secondary">
        {context.t(`common.rateName.${rate.key}`)}
      </StyledText>
      {/* The change of a stale rate is not today's. */}
      {!rate.isStale && <ChangeBadge changePct={changePct} context={context} />}
    </View>
  );
}
