import {
  BANKS,
  ID_TYPES,
  matchesBankQuery,
  type IdType,
  type PaymentProfileFormInput,
  type PaymentProfileFormOutput,
} from '@morocota/core';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tw } from '../../theme';
import FieldLabel from '../common/FieldLabel';
import { getFieldStyle } from '../common/fieldStyle';
import Select from '../common/Select';
import SelectField from '../common/SelectField';
import StyledText from '../common/StyledText';
import TextField from '../common/TextField';
import { maskNationalIdText } from '../forms/maskText';
import PhoneField from '../forms/PhoneField';
import { useFormField } from '../forms/useFormField';
import PaymentDetailsPreview from './PaymentDetailsPreview';

type Props = {
  form: UseFormReturn<
    PaymentProfileFormInput,
    unknown,
    PaymentProfileFormOutput
  >;
};

const BANK_OPTIONS = BANKS.map(({ code, name }) => ({
  value: code,
  label: name,
  detail: code,
}));

export default function PaymentProfileFields({ form }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const bankField = useFormField(control, 'bank');
  const idField = useFormField(control, 'nationalId');
  const phoneField = useFormField(control, 'phone');
  const input = useWatch({ control });
  const idType = useWatch({ control, name: 'idType' });
  const idTypeOptions = ID_TYPES.map(value => ({
    value,
    label: value,
    detail: t(`paymentProfile.idTypeName.${value}`),
  }));
  const isCompany = idType === 'J';

  function setNationalId(text: string, selectedIdType: IdType): void {
    const masked = maskNationalIdText(text, selectedIdType);
    form.setValue('idType', masked.idType, { shouldDirty: true });
    idField.onChangeText(masked.text);
  }

  return (
    <>
      <SelectField
        label={t('paymentProfile.bank')}
        placeholder={t('paymentProfile.bankPlaceholder')}
        options={BANK_OPTIONS}
        value={bankField.value}
        error={bankField.error}
        search={{
          placeholder: t('paymentProfile.bankSearch'),
          matchesQuery: matchesBankCode,
        }}
        onChange={bankField.onChangeText}
      />
      <View style={tw`flex-row items-start gap-2`}>
        <View style={tw`gap-1.5`}>
          <FieldLabel text={t('paymentProfile.idType')} />
          <Select
            label={t('paymentProfile.idType')}
            options={idTypeOptions}
            value={idType}
            onChange={value => setNationalId(idField.value, value)}
            style={getFieldStyle(false, false)}
          >
            <StyledText variant="heading" weight="normal" style={tw`min-w-4`}>
              {idType}
            </StyledText>
          </Select>
        </View>
        <View style={tw`flex-1`}>
          <TextField
            {...idField}
            label={t(`paymentProfile.${isCompany ? 'taxId' : 'nationalId'}`)}
            placeholder={isCompany ? '12345678-9' : '12.345.678'}
            inputMode="numeric"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
            onChangeText={text => setNationalId(text, idType)}
          />
        </View>
      </View>
      <PhoneField
        {...phoneField}
        label={t('paymentProfile.phone')}
        autoComplete="tel"
        returnKeyType="done"
      />
      <PaymentDetailsPreview input={input} />
    </>
  );
}

function matchesBankCode(code: string, query: string): boolean {
  return BANKS.some(
    bank => bank.code === code && matchesBankQuery(bank, query),
  );
}
