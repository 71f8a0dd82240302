import type { RateKey } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import { tw } from '../../theme';
import Card from '../common/Card';
import StyledText from '../common/StyledText';

type Props = { rateKey: RateKey };

/** Placeholder for a rate whose source the server has never reached. */
export default function MissingRateCard({ rateKey }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={tw`grow gap-1 p-3`}>
      <StyledText color="secondary">
        {t(`common.rateName.${rateKey}`)}
      </StyledText>
      <StyledText aria-hidden variant="title" color="tertiary">
        —
      </StyledText>
      <StyledText variant="caption" color="tertiary">
        {t('common.rateMissing')}
      </StyledText>
    </Card>
  );
}
