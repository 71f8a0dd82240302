import { useTranslation } from 'react-i18next';
import NotificationRow from '../../components/alerts/NotificationRow';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import Placeholder from '../../components/common/Placeholder';
import PlaceholderGroup from '../../components/common/PlaceholderGroup';
import RowGroup from '../../components/common/RowGroup';
import StyledText from '../../components/common/StyledText';
import { useOpenTopic } from '../../hooks/alerts/useOpenTopic';
import { useRecentNotifications } from '../../hooks/alerts/useRecentNotifications';
import { tw } from '../../theme';

export default function RecentNotifications() {
  const { t } = useTranslation();
  const openTopic = useOpenTopic();
  const { data: notifications, isError, refetch } = useRecentNotifications();

  if (notifications === undefined) {
    return isError ? (
      <Banner
        tone="warning"
        message={t('alerts.recentFailed')}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    ) : (
      <Card>
        <PlaceholderGroup style={tw`gap-2`}>
          <Placeholder style={tw`h-4 w-40`} />
          <Placeholder style={tw`h-3 w-52`} />
        </PlaceholderGroup>
      </Card>
    );
  }
  if (notifications.length === 0) {
    return (
      <Card>
        <StyledText color="secondary">{t('alerts.recentEmpty')}</StyledText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {notifications.map(notification => (
        <NotificationRow
          key={notification.id}
          notification={notification}
          onPress={() => openTopic(notification.topic)}
        />
      ))}
    </RowGroup>
  );
}
