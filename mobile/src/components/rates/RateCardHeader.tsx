import type { RateOverview } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import ChangeBadge from './ChangeBadge';

type Props = { overview: RateOverview };

export default function RateCardHeader({ overview }: Props) {
  const { t } = useTranslation();
  const { rate, changePct } = overview;
  return (
    <View
      style={tw`min-h-5.5 flex-row flex-wrap items-center justify-between gap-1`}
    >
      <StyledText color="secondary">
        {t(`common.rateName.${rate.key}`)}
      </StyledText>
      {/* The change of a stale rate is not today's. */}
      {!rate.isStale && <ChangeBadge changePct={changePct} />}
    </View>
  );
}
