import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import Banner from '../../components/common/Banner';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ScreenLayout from '../../components/common/ScreenLayout';
import StyledText from '../../components/common/StyledText';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { BIOMETRY_ICONS } from '../../components/lock/biometryIcons';
import { useBiometricPrompt } from '../../hooks/lock/useBiometricPrompt';
import { useBiometryType } from '../../hooks/lock/useBiometryType';
import { useLockSetting } from '../../hooks/lock/useLockSetting';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useSession } from '../../hooks/useSession';
import { tw } from '../../theme';

type Props = { onAuthenticated: () => void };

export default function LockScreen({ onAuthenticated }: Props) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const appStatus = useAppStatus();
  const biometryType = useBiometryType();
  const showPrompt = useBiometricPrompt();
  const { reload: reloadSetting } = useLockSetting();
  const [error, setError] = useState<'failed' | 'unavailable' | null>(null);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const hasPromptedRef = useRef(false);
  useAnnouncement(t('lock.title'));

  async function handleUnlock(): Promise<void> {
    setError(null);
    reloadSetting();
    const result = await showPrompt('authenticate', t('lock.prompt.unlock'));
    if (result === 'success') {
      onAuthenticated();
    } else if (result !== 'cancelled') {
      setError(result);
    }
  }

  // Only once: closing a prompt makes the app active again.
  const showFirstPrompt = useEffectEvent(handleUnlock);
  useEffect(() => {
    if (appStatus === 'active' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showFirstPrompt();
    }
  }, [appStatus]);

  // The keyboard and Android's back button would act on the hidden screens.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScreenLayout
      footer={
        <>
          <Button
            label={t('lock.unlock')}
            icon={BIOMETRY_ICONS[biometryType]}
            onPress={handleUnlock}
          />
          <Button
            variant="link"
            label={t('lock.signOut.open')}
            onPress={() => setIsSignOutVisible(true)}
          />
        </>
      }
    >
      <View style={tw`grow items-center justify-center gap-2 py-4`}>
        <BrandMark size={96} />
        <StyledText
          role="heading"
          variant="title"
          align="center"
          style={tw`mt-3`}
        >
          {t('lock.title')}
        </StyledText>
        <StyledText color="secondary" align="center">
          {t(`lock.hint.${biometryType}`)}
        </StyledText>
      </View>
      {error && <Banner tone="error" message={t(`lock.error.${error}`)} />}
      <ConfirmSheet
        isVisible={isSignOutVisible}
        title={t('lock.signOut.title')}
        message={t('lock.signOut.message')}
        confirm={{
          label: t('lock.signOut.confirm'),
          onPress: () => signOut('locked'),
        }}
        onClose={() => setIsSignOutVisible(false)}
      />
    </ScreenLayout>
  );
}
