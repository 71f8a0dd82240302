import { DAILY_SUMMARY_SOURCE, RATE_KEYS } from '@morocota/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import AlertCard from '../../components/alerts/AlertCard';
import AlertsPlaceholder from '../../components/alerts/AlertsPlaceholder';
import DailySummaryCard from '../../components/alerts/DailySummaryCard';
import DeliveryNote from '../../components/alerts/DeliveryNote';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import OfflineBanner from '../../components/common/OfflineBanner';
import StyledText from '../../components/common/StyledText';
import { useAlertEditor } from '../../hooks/alerts/useAlertEditor';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { useAlertStatuses } from '../../hooks/alerts/useAlertStatuses';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import StackScreenLayout from '../StackScreenLayout';
import RecentNotifications from './RecentNotifications';

type Props = StackScreenProps<'Alerts'>;

export default function AlertsScreen({ route }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isOnline = useIsOnline();
  const settings = useAlertSettings();
  const getStatus = useAlertStatuses(settings.documents);
  const { getSetting, changeSetting, hasSaveError, dismissSaveError } =
    useAlertEditor(settings.documents);
  const permission = useNotificationPermission(
    settings.isAnyEnabled || route.params?.shouldRequestPermission === true,
  );

  if (!settings.isLoading && !settings.isLoaded) {
    return (
      <StackScreenLayout title={t('common.alerts')}>
        <EmptyState
          icon={CloudOff}
          title={t('alerts.loadFailedTitle')}
          message={t('alerts.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: settings.refresh }}
        />
      </StackScreenLayout>
    );
  }

  // Pinned, because the toggle that causes a banner can be scrolled far down.
  const footer = (permission.isDenied || hasSaveError) && (
    <>
      {permission.isDenied && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('alerts.permissionDenied')}
          action={{
            label: t('alerts.openSettings'),
            onPress: device.openSystemSettings,
          }}
        />
      )}
      {hasSaveError && (
        <Banner
          tone="error"
          message={t('common.saveFailed')}
          action={{ label: t('common.close'), onPress: dismissSaveError }}
        />
      )}
    </>
  );

  return (
    <StackScreenLayout title={t('common.alerts')} footer={footer}>
      {!isOnline && <OfflineBanner message={t('alerts.offline')} />}
      <StyledText color="secondary">{t('alerts.introduction')}</StyledText>
      {settings.isLoading ? (
        <AlertsPlaceholder />
      ) : (
        <>
          {RATE_KEYS.map(source => (
            <AlertCard
              key={source}
              setting={getSetting(source)}
              status={getStatus(source)}
              onToggle={enabled => changeSetting(source, { enabled })}
              onThresholdChange={thresholdPct =>
                changeSetting(source, { thresholdPct })
              }
            />
          ))}
          <DailySummaryCard
            isEnabled={getSetting(DAILY_SUMMARY_SOURCE).dailySummary}
            onToggle={dailySummary =>
              changeSetting(DAILY_SUMMARY_SOURCE, { dailySummary })
            }
          />
          <DeliveryNote />
          <StyledText role="heading" variant="heading" style={tw`mt-3`}>
            {t('alerts.recent')}
          </StyledText>
          <RecentNotifications />
        </>
      )}
    </StackScreenLayout>
  );
}
