import type { PaymentRequest } from '@morocota/core';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { tw } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import ClientAvatar from './ClientAvatar';
import { describeRequestRow, type RowState } from './describeRequestRow';
import SwipeRow from './SwipeRow';

type Props = RowState & {
  onOpen: (request: PaymentRequest) => void;
  onToggleStatus: (request: PaymentRequest) => void;
  onDelete: (request: PaymentRequest) => void;
};

// The width, at normal text size, that a row needs besides its amount.
const MIN_DETAILS_WIDTH = 210;
const AMOUNT_CHARACTER_WIDTH = 7.5;

function RequestRow({ onOpen, onToggleStatus, onDelete, ...state }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { request } = state;
  const text = describeRequestRow(state, useLanguage(), t);
  const isPaid = request.status === 'paid';
  const toggleLabel = t(isPaid ? 'requests.reopen' : 'requests.markPaid');
  const isStacked =
    width / fontScale <
    MIN_DETAILS_WIDTH + text.amountBs.length * AMOUNT_CHARACTER_WIDTH;

  return (
    <SwipeRow
      leading={{
        icon: isPaid ? Undo2 : Check,
        label: isPaid ? toggleLabel : t('requests.status.paid'),
        color: isPaid ? 'warning' : 'increase',
        onTrigger: () => onToggleStatus(request),
      }}
      trailing={{
        icon: Trash,
        label: t('common.delete'),
        color: 'decrease',
        onTrigger: () => onDelete(request),
      }}
    >
      <Touchable
        aria-label={text.spokenLabel}
        accessibilityActions={[
          { name: 'toggleStatus', label: toggleLabel },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete'
            ? onDelete(request)
            : onToggleStatus(request)
        }
        onPress={() => onOpen(request)}
        style={tw`mx-4 min-h-17 justify-center gap-0.5 border-b border-line py-2.5 pl-13`}
      >
        <View style={[tw`gap-x-3`, !isStacked && tw`flex-row`]}>
          <View style={[tw`gap-0.5`, !isStacked && tw`flex-1`]}>
            <StyledText weight="semibold" numberOfLines={isStacked ? 2 : 1}>
              {request.clientLabel}
            </StyledText>
            <View style={tw`flex-row`}>
              <StyledText
                variant="caption"
                color="secondary"
                numberOfLines={1}
                style={tw`shrink`}
              >
                {request.concept}
              </StyledText>
              <StyledText
                variant="caption"
                color="secondary"
                style={tw`shrink-0`}
              >
                {request.concept === '' ? text.day : ` · ${text.day}`}
              </StyledText>
            </View>
          </View>
          <View style={[tw`gap-0.5`, isStacked ? tw`mt-1` : tw`items-end`]}>
            <StyledText weight="semibold">{text.amountBs}</StyledText>
            <StyledText variant="caption" color="tertiary">
              {text.amount}
            </StyledText>
          </View>
        </View>
        {text.notes.map(note => (
          <StyledText key={note.text} variant="caption" color={note.color}>
            {note.text}
          </StyledText>
        ))}
      </Touchable>
      <View
        aria-hidden
        pointerEvents="none"
        style={tw`absolute inset-y-0 left-4 justify-center`}
      >
        <ClientAvatar clientLabel={request.clientLabel} isPaid={isPaid} />
      </View>
    </SwipeRow>
  );
}

export default memo(RequestRow);
