import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Banner from './Banner';

/** `message` says what being offline means on this screen. */
type Props = { message: string };

export default function OfflineBanner({ message }: Props) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={`${t('common.offline')}.`}
      message={message}
    />
  );
}
