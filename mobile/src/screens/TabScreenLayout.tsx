import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../components/common/RoundButton';
import ScreenHeader from '../components/common/ScreenHeader';
import ScreenLayout, {
  type ScreenLayoutProps,
} from '../components/common/ScreenLayout';

type Props = Omit<ScreenLayoutProps, 'header' | 'isAboveTabBar'> & {
  title: string;
  leading?: ReactNode;
};

/** The layout of a tab: its top bar opens Alerts and Profile. */
export default function TabScreenLayout({
  title,
  leading,
  ...layoutProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <>
      <RoundButton
        icon={Bell}
        label={t('common.alerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
      <RoundButton
        icon={CircleUserRound}
        label={t('common.profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
  return (
    <ScreenLayout
      isAboveTabBar
      header={
        <ScreenHeader title={title} leading={leading} actions={actions} />
      }
      {...layoutProps}
    />
  );
}
