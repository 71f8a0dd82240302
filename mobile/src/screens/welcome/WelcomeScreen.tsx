import BellRing from 'lucide-react-native/icons/bell-ring';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import ScreenLayout from '../../components/common/ScreenLayout';
import StyledText from '../../components/common/StyledText';
import WelcomeCard from '../../components/welcome/WelcomeCard';
import { useSavePreferences } from '../../hooks/account/useSavePreferences';
import { useServices } from '../../hooks/useServices';
import type { StackRoutes, StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';

type NextRoute =
  { name: 'Alerts'; params: StackRoutes['Alerts'] } | { name: 'NewRequest' };

export default function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const savePreferences = useSavePreferences();

  function finishOnboarding(...nextRoutes: NextRoute[]): void {
    savePreferences({ onboardedAt: clock.getNow().toISOString() });
    navigation.reset({
      index: nextRoutes.length,
      routes: [{ name: 'Tabs' }, ...nextRoutes],
    });
  }

  return (
    <ScreenLayout
      footer={
        <Button
          variant="secondary"
          label={t('account.welcome.skip')}
          onPress={() => finishOnboarding()}
          style={tw`mx-2`}
        />
      }
    >
      <View style={tw`max-h-14 min-h-2 grow`} />
      <View style={tw`gap-3 px-2`}>
        <BrandMark size={48} />
        <StyledText role="heading" variant="display" style={tw`mt-3`}>
          {t('account.welcome.title')}
        </StyledText>
        <StyledText
          variant="heading"
          weight="normal"
          color="secondary"
          style={tw`mb-3`}
        >
          {t('account.welcome.introduction')}
        </StyledText>
        <WelcomeCard
          icon={BellRing}
          title={t('account.welcome.alertsTitle')}
          description={t('account.welcome.alertsDescription')}
          onPress={() =>
            finishOnboarding({
              name: 'Alerts',
              params: { shouldRequestPermission: true },
            })
          }
        />
        <WelcomeCard
          icon={HandCoins}
          title={t('account.welcome.requestTitle')}
          description={t('account.welcome.requestDescription')}
          onPress={() => finishOnboarding({ name: 'NewRequest' })}
        />
      </View>
    </ScreenLayout>
  );
}
