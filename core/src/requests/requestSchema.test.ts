import { getChangedDetails, createRequestFormSchema } from './requestSchema';

const input = {
  amount: '$1.500',
  currency: 'USD',
  rateType: 'BCV',
  clientLabel: ' Carlos\nM. ',
  clientPhone: '+58 414-1234567',
  concept: 'Corte\ny barba',
};

test('the form output holds parsed values', () => {
  expect(createRequestFormSchema().validate(input)).toEqual({
    value: {
      amount: 1500,
      currency: 'USD',
      rateType: 'BCV',
      clientLabel: 'Carlos M.',
      clientPhone: '04141234567',
      concept: 'Corte y barba',
    },
  });
});

test('phone and concept are optional', () => {
  const result = createRequestFormSchema().validate({
    ...input,
    clientPhone: '',
    concept: '',
  });
  expect(result).toEqual({
    value: expect.objectContaining({ clientPhone: null, concept: '' }),
  });
});

test.each([
  ['amount', '', 'amount_required'],
  ['amount', '1,500', 'amount_too_many_decimals'],
  ['clientLabel', '  ', 'client_label_required'],
  ['clientLabel', 'a'.repeat(61), 'client_label_too_long'],
  ['clientPhone', '0212-5551234', 'phone_not_mobile'],
  ['concept', 'a'.repeat(121), 'concept_too_long'],
])('%s "%s" is %s', (field, text, errorCode) => {
  const { error } = createRequestFormSchema().validate({
    ...input,
    [field]: text,
  });
  expect(error.details).toMatchObject([{ path: [field], message: errorCode }]);
});

test('getChangedDetails omits unchanged fields', () => {
  const before = {
    clientLabel: 'Ana',
    clientPhone: '04141234567',
    concept: '',
  };
  expect(getChangedDetails(before, { ...before, clientPhone: null })).toEqual({
    clientPhone: null,
  });
});
