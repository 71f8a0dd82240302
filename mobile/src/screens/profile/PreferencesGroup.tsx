import { RATE_TYPES } from '@morocota/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import { useToast } from '../../components/common/toastContext';
import SelectRow from '../../components/profile/SelectRow';
import { useSavePreferences } from '../../hooks/account/useSavePreferences';
import { useEnabledAlertCount } from '../../hooks/alerts/useEnabledAlertCount';
import {
  useLanguagePreference,
  type LanguagePreference,
} from '../../hooks/useLanguagePreference';
import { useUser } from '../../hooks/useUser';
import LockSettingRow from './LockSettingRow';

export default function PreferencesGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useUser();
  const savePreferences = useSavePreferences();
  const { preference, setPreference } = useLanguagePreference();
  const enabledAlertCount = useEnabledAlertCount();

  function handleLanguageChange(nextPreference: LanguagePreference): void {
    setPreference(nextPreference).catch(() =>
      showToast({ message: t('common.saveFailed'), isError: true }),
    );
  }

  return (
    <RowGroup>
      <LockSettingRow />
      <SelectRow
        icon={ChartLine}
        label={t('account.defaultRate')}
        options={RATE_TYPES.map(rateType => ({
          value: rateType,
          label: t(`common.rateType.${rateType}`),
          note: t(`account.defaultRateNote.${rateType}`),
        }))}
        value={user?.defaultRate ?? null}
        isDisabled={user === null}
        onChange={defaultRate => savePreferences({ defaultRate })}
      />
      <MenuRow
        icon={Bell}
        label={t('common.alerts')}
        value={
          enabledAlertCount > 0
            ? t('account.alertCount', { count: enabledAlertCount })
            : undefined
        }
        onPress={() => navigation.navigate('Alerts')}
      />
      <SelectRow
        icon={Languages}
        label={t('account.language')}
        // Each language is named in itself, so that its speakers can find it.
        options={[
          {
            value: 'device',
            label: t('account.deviceLanguage'),
            note: t('account.deviceLanguageNote'),
          },
          { value: 'es', label: 'Español' },
          { value: 'en', label: 'English' },
        ]}
        value={preference}
        onChange={handleLanguageChange}
      />
      <MenuRow
        icon={ShieldCheck}
        label={t('account.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
