import { createSearchKey } from '@morocota/core';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import IconCircle from '../../components/common/IconCircle';
import MenuRow from '../../components/common/MenuRow';
import OfflineBanner from '../../components/common/OfflineBanner';
import RowGroup from '../../components/common/RowGroup';
import StyledText from '../../components/common/StyledText';
import TextField from '../../components/common/TextField';
import { useEndSession } from '../../hooks/account/useEndSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useUser';
import { tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';

const DELETED_ITEMS = [
  { key: 'requests', icon: ReceiptText },
  { key: 'paymentProfile', icon: Landmark },
  { key: 'settings', icon: Bell },
  { key: 'chat', icon: Sparkles },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const user = useUser();
  const deletion = useEndSession('deleteAccount');
  const [confirmationText, setConfirmationText] = useState('');

  const keyword = t('account.deletion.keyword');
  const expectedKey = createSearchKey(keyword);
  const typedKey = createSearchKey(confirmationText);
  const isMistyped = !expectedKey.startsWith(typedKey);

  return (
    <StackScreenLayout
      title={t('account.deletion.title')}
      footer={
        <>
          <TextField
            label={t('account.deletion.field', { keyword })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            value={confirmationText}
            error={
              isMistyped ? t('account.deletion.mismatch', { keyword }) : null
            }
            onChangeText={setConfirmationText}
          />
          {deletion.isError && (
            <Banner tone="error" message={t('account.deletion.failed')} />
          )}
          <Button
            variant="destructive"
            label={t('account.deletion.confirm')}
            isDisabled={typedKey !== expectedKey}
            isBusy={deletion.isPending}
            onPress={() => deletion.mutate()}
            style={tw`mt-1`}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner message={t('account.deletion.offline')} />}
      <View style={tw`gap-2 pb-1`}>
        <IconCircle icon={Trash2} size={56} tone="decrease" />
        <StyledText role="heading" variant="title" style={tw`mt-2`}>
          {t('account.deletion.heading')}
        </StyledText>
        <StyledText color="secondary">
          {t('account.deletion.introductionStart')}{' '}
          <Text style={tw`text-primary`}>{user?.email}</Text>{' '}
          {t('account.deletion.introductionEnd')}
        </StyledText>
      </View>
      <RowGroup>
        {DELETED_ITEMS.map(({ key, icon }) => (
          <MenuRow
            key={key}
            icon={icon}
            label={t(`account.deletion.${key}`)}
            accessory={null}
          />
        ))}
      </RowGroup>
    </StackScreenLayout>
  );
}
