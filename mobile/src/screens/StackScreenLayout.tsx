import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ScreenHeader from '../components/common/ScreenHeader';
import ScreenLayout, {
  type ScreenLayoutProps,
} from '../components/common/ScreenLayout';

type Props = Omit<ScreenLayoutProps, 'header' | 'isAboveTabBar'> & {
  title?: string;
  actions?: ReactNode;
};

/** The layout of a pushed screen: its top bar has the back button. */
export default function StackScreenLayout({
  title,
  actions,
  ...layoutProps
}: Props) {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          actions={actions}
          onBack={() => navigation.goBack()}
        />
      }
      {...layoutProps}
    />
  );
}
