import type { Rate } from '@morocota/core';
import { View } from 'react-native';
import { describeTimestamp, type TextContext } from '../../i18n/rateTexts';
import { tw } from '../../theme';
import Badge from '../common/Badge';
import StyledText from '../common/StyledText';

type Props = { rate: Rate; context: TextContext };

export default function RateTimestamp({ rate, context }: Props) {
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
      {rate.isStale && (
        <Badge tone="warning" text={context.t('common.stale')} />
      )}
      <StyledText variant="caption" color="tertiary" style={tw`shrink`}>
        {describeTimestamp(rate, context)}
      </StyledText>
    </View>
  );
}
