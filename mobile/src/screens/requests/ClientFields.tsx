import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/common/TextField';
import PhoneField from '../../components/forms/PhoneField';
import { useFormField } from '../../components/forms/useFormField';
import type { RequestForm } from '../../hooks/requests/useRequestForm';
import ClientSuggestions from './ClientSuggestions';

type Props = { form: RequestForm['form']; hasSuggestions?: boolean };

function ClientFields({ form, hasSuggestions = false }: Props) {
  const { t } = useTranslation();
  const labelField = useFormField(form.control, 'clientLabel');
  const phoneField = useFormField(form.control, 'clientPhone');
  const conceptField = useFormField(form.control, 'concept');

  function handleSelectClient(labelText: string, phoneText: string): void {
    labelField.onChangeText(labelText);
    phoneField.onChangeText(phoneText);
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
      {hasSuggestions && (
        <ClientSuggestions
          labelText={labelField.value}
          phoneText={phoneField.value}
          onSelect={handleSelectClient}
        />
      )}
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

export default memo(ClientFields);
