import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CoverContext } from '../components/common/coverContext';
import LockDisabledSheet from '../components/lock/LockDisabledSheet';
import { useLockSetting } from '../hooks/lock/useLockSetting';
import { useLockState } from '../hooks/lock/useLockState';
import { useServices } from '../hooks/useServices';
import LaunchScreen from '../screens/LaunchScreen';
import LockScreen from '../screens/lock/LockScreen';
import { tw } from '../theme';

type Props = { children: ReactNode };

/** Mounts `children` at the first unlock, then only hides them, so that forms keep their state. */
export default function SessionLock({ children }: Props) {
  const { biometrics } = useServices();
  const { isEnabled, isLoading, setIsEnabled } = useLockSetting();
  const { isLocked, hasBeenUnlocked, appStatus, unlock } = useLockState(
    !isLoading && !isEnabled,
  );
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);
  const isCovered = isLocked || (isEnabled && appStatus !== 'active');

  async function handleAuthenticated(): Promise<void> {
    unlock();
    // Checked after the prompt: iOS also reports null during a lockout, which the passcode ends.
    if ((await biometrics.getBiometryType()) === null) {
      await setIsEnabled(false).then(
        () => setIsNoticeVisible(true),
        error => console.warn('Could not turn off the lock setting.', error),
      );
    }
  }

  return (
    <View style={tw`flex-1 bg-background`}>
      <CoverContext value={isCovered}>
        <View
          // A flattened view would move its native children whenever isCovered changes.
          collapsable={false}
          aria-hidden={isCovered}
          style={[tw`flex-1`, isCovered && tw`opacity-0`]}
        >
          {hasBeenUnlocked && children}
        </View>
        <LockDisabledSheet
          isVisible={isNoticeVisible}
          onClose={() => setIsNoticeVisible(false)}
        />
      </CoverContext>
      {isCovered && (
        <View style={tw`absolute inset-0`}>
          {isLocked && !isLoading ? (
            <LockScreen onAuthenticated={handleAuthenticated} />
          ) : (
            <LaunchScreen />
          )}
        </View>
      )}
    </View>
  );
}
