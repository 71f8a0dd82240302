import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '../../navigation/routes';
import TabScreenLayout from '../TabScreenLayout';
import CalculatorForm from './CalculatorForm';

export default function CalculatorScreen({
  route,
  navigation,
}: TabScreenProps<'Calculator'>) {
  const { t } = useTranslation();
  return (
    <TabScreenLayout title={t('common.tabs.Calculator')}>
      <CalculatorForm
        prefill={route.params?.prefill ?? null}
        onCharge={prefill => navigation.navigate('NewRequest', { prefill })}
      />
    </TabScreenLayout>
  );
}
