import {
  formatBs,
  getCollectedTotal,
  getOwedTotal,
  listPending,
  type CurrentRates,
  type PaymentRequest,
  type Total,
} from '@morocota/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import { useResultAnnouncement } from '../common/useResultAnnouncement';
import FigureTile from './FigureTile';
import { formatUsdTotal } from './formatUsdTotal';

type Props = {
  matches: PaymentRequest[];
  rates: CurrentRates;
  /** How many requests the only debtor among `matches` owes. */
  debtCount: number;
  onRemind: () => void;
};

/** The totals of a search. */
export default function MatchesCard({
  matches,
  rates,
  debtCount,
  onRemind,
}: Props) {
  const { t } = useTranslation();
  const countText = t('requests.list.matchCount', { count: matches.length });
  useResultAnnouncement(countText);
  const collected = getCollectedTotal(matches, rates);
  const renderTotal = (label: string, total: Total) => (
    <FigureTile
      label={label}
      value={formatBs(total.amountBs)}
      caption={formatUsdTotal(total) ?? undefined}
    />
  );

  return (
    <Card isHighlighted style={tw`gap-2 p-3`}>
      <StyledText color="secondary" aria-live="polite">
        {countText}
      </StyledText>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {listPending(matches).length > 0 &&
          renderTotal(t('requests.list.owed'), getOwedTotal(matches, rates))}
        {collected.amountBs > 0 &&
          renderTotal(t('requests.list.matchesCollected'), collected)}
      </View>
      {debtCount > 1 && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('requests.detail.reminder.action', {
            requestCount: debtCount,
          })}
          onPress={onRemind}
        />
      )}
    </Card>
  );
}
