import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Placeholder from '../../components/common/Placeholder';
import PlaceholderGroup from '../../components/common/PlaceholderGroup';
import type { ReadStatus } from '../../hooks/useReadStatus';
import { tw } from '../../theme';

type Props = { status: ReadStatus };

/** Placeholder for a request that is loading, unreachable or deleted. */
export default function MissingRequestState({ status }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status.isLoading) {
    return (
      <PlaceholderGroup style={tw`items-center gap-3`}>
        <Placeholder style={tw`h-5 w-20`} />
        <Placeholder style={tw`h-11 w-56`} />
        <Placeholder style={tw`mt-4 h-56 w-full`} />
      </PlaceholderGroup>
    );
  }
  return status.isLoaded ? (
    <EmptyState
      icon={FileX}
      title={t('requests.detail.missingTitle')}
      message={t('requests.detail.missingMessage')}
      action={{ label: t('common.dismiss'), onPress: navigation.goBack }}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      title={t('requests.detail.loadFailedTitle')}
      message={t('requests.detail.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: status.refresh }}
    />
  );
}
