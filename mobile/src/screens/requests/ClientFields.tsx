import { formatPhone, searchClients, type Client } from '@morocota/core';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/common/TextField';
import PhoneField from '../../components/forms/PhoneField';
import { useFormField } from '../../components/forms/useFormField';
import RecentClientChips from '../../components/requests/RecentClientChips';
import type { RequestForm } from '../../hooks/requests/useRequestForm';

type Props = { form: RequestForm['form']; recentClients?: Client[] };

export default function ClientFields({ form, recentClients = [] }: Props) {
  const { t } = useTranslation();
  const labelField = useFormField(form.control, 'clientLabel');
  const phoneField = useFormField(form.control, 'clientPhone');
  const conceptField = useFormField(form.control, 'concept');
  const suggestedClients = searchClients(
    recentClients,
    labelField.value,
  ).filter(
    client =>
      client.clientLabel !== labelField.value ||
      getPhoneText(client) !== phoneField.value,
  );

  function handleSelectClient(client: Client): void {
    labelField.onChangeText(client.clientLabel);
    phoneField.onChangeText(getPhoneText(client));
  }

  return (
    <>
      <TextField
        {...labelField}
        label={t('requests.form.client')}
        placeholder={t('requests.form.clientPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clientPhone')}
      />
      <RecentClientChips
        clients={suggestedClients}
        onSelect={handleSelectClient}
      />
      <PhoneField
        {...phoneField}
        label={t('requests.form.phone')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('concept')}
      />
      <TextField
        {...conceptField}
        label={t('requests.form.concept')}
        placeholder={t('requests.form.conceptPlaceholder')}
        returnKeyType="done"
      />
    </>
  );
}

function getPhoneText({ clientPhone }: Client): string {
  return clientPhone === null ? '' : formatPhone(clientPhone);
}
