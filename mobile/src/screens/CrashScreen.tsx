import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import ScreenLayout from '../components/common/ScreenLayout';

type Props = { onRetry: () => void };

export default function CrashScreen({ onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScreenLayout>
  );
}
