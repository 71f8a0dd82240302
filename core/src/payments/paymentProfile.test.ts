import { PAYMENT_DETAILS } from '../../../tests/fixtures/requestFixtures';
import {
  createPaymentDetails,
  createPaymentProfileFormSchema,
  formatBankAppText,
} from './paymentProfile';

const input = {
  bank: '0134',
  idType: 'V',
  nationalId: '12.345.678',
  phone: '0412-555-0100',
};

test('the form output becomes plain payment details', () => {
  const { value } = createPaymentProfileFormSchema().validate(input);
  expect(createPaymentDetails(value)).toEqual(PAYMENT_DETAILS);
});

test.each([
  ['V', { bank: '' }, 'bank_required'],
  ['V', { phone: '' }, 'phone_required'],
  ['J', {}, 'rif_length'],
  ['J', { nationalId: '07013380-4' }, 'rif_check_digit'],
])('type %s with %j is %s', (idType, change, errorCode) => {
  const { error } = createPaymentProfileFormSchema().validate({
    ...input,
    idType,
    ...change,
  });
  expect(error.message).toBe(errorCode);
});

test('the bank app text is bank code, phone, ID and ungrouped amount', () => {
  expect(formatBankAppText(PAYMENT_DETAILS, 19015.41)).toBe(
    '0134\n04125550100\nV12345678\n19015,41',
  );
});
