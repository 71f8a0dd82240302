import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/common/MenuRow';
import { useToast } from '../../components/common/toastContext';
import Toggle from '../../components/common/Toggle';
import { BIOMETRY_ICONS } from '../../components/lock/biometryIcons';
import { useBiometricPrompt } from '../../hooks/lock/useBiometricPrompt';
import { useBiometryType } from '../../hooks/lock/useBiometryType';
import { useLockSetting } from '../../hooks/lock/useLockSetting';
import { useServices } from '../../hooks/useServices';

export default function LockSettingRow() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { isEnabled, setIsEnabled } = useLockSetting();
  const biometryType = useBiometryType();
  const showPrompt = useBiometricPrompt();
  const showToast = useToast();
  const label = t(`lock.setting.${biometryType}`);

  function showError(message: string): void {
    showToast({ message, isError: true });
  }

  async function saveSetting(shouldEnable: boolean): Promise<void> {
    try {
      await setIsEnabled(shouldEnable);
      showToast({
        message: t(shouldEnable ? 'lock.enabled' : 'lock.disabled'),
      });
    } catch {
      showError(t('common.saveFailed'));
    }
  }

  async function handleEnable(): Promise<void> {
    const isEnrolled = (await biometrics.getBiometryType()) !== null;
    const result = isEnrolled
      ? await showPrompt('createCredential', t('lock.prompt.enable'))
      : 'unavailable';
    if (result === 'success') {
      await saveSetting(true);
    } else if (result !== 'cancelled') {
      showError(
        t(result === 'failed' ? 'lock.error.failed' : 'lock.error.notEnrolled'),
      );
    }
  }

  async function handleDisable(): Promise<void> {
    const result = await showPrompt('authenticate', t('lock.prompt.disable'));
    if (result === 'success') {
      await saveSetting(false);
    } else if (result !== 'cancelled') {
      showError(t(`lock.error.${result}`));
    }
  }

  return (
    <MenuRow
      icon={BIOMETRY_ICONS[biometryType]}
      label={label}
      accessory={
        <Toggle
          label={label}
          isOn={isEnabled}
          onChange={isEnabled ? handleDisable : handleEnable}
        />
      }
    />
  );
}
