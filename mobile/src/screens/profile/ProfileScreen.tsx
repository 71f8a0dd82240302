import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/common/Badge';
import FieldLabel from '../../components/common/FieldLabel';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import StyledText from '../../components/common/StyledText';
import PaymentProfileCard from '../../components/profile/PaymentProfileCard';
import { usePaymentProfile } from '../../hooks/paymentProfile/usePaymentProfile';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import type { StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';
import PreferencesGroup from './PreferencesGroup';
import SignOutAllSheet from './SignOutAllSheet';
import SignOutSheet from './SignOutSheet';
import VersionNotice from './VersionNotice';

export default function ProfileScreen({
  navigation,
}: StackScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const user = useUser();
  const { profile, syncStatus, isLoaded, isLoading } = usePaymentProfile();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutAll' | null>(
    null,
  );
  const unloadedStatus = isLoading ? 'loading' : 'failed';
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <StackScreenLayout title={t('common.profile')}>
      <VersionNotice />
      <PaymentProfileCard
        details={profile}
        loadStatus={isLoaded ? 'loaded' : unloadedStatus}
        badge={
          syncStatus !== null && (
            <Badge
              tone={syncStatus === 'rejected' ? 'decrease' : 'neutral'}
              text={t(`requests.sync.status.${syncStatus}`)}
            />
          )
        }
        onPress={() => navigation.navigate('PaymentProfile')}
      />
      <View style={tw`mt-1 gap-1.5`}>
        <FieldLabel text={t('account.preferences')} />
        <PreferencesGroup />
      </View>
      <View style={tw`mt-1 gap-1.5`}>
        <FieldLabel text={user?.email ?? t('account.section')} />
        <RowGroup>
          <MenuRow
            icon={LogOut}
            label={t('account.signOut.label')}
            accessory={null}
            onPress={() => setOpenSheet('signOut')}
          />
          <MenuRow
            icon={MonitorSmartphone}
            label={t('account.signOutAll.label')}
            accessory={null}
            onPress={() => setOpenSheet('signOutAll')}
          />
          <MenuRow
            isDestructive
            icon={Trash2}
            label={t('account.deletion.title')}
            accessory={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </View>
      <StyledText variant="caption" color="tertiary" align="center">
        {t('account.version', { version: device.appVersion })}
      </StyledText>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'signOutAll' && <SignOutAllSheet onClose={closeSheet} />}
    </StackScreenLayout>
  );
}
