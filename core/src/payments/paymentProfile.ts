import Joi from 'joi';
import { createParsedField } from '../input/createParsedField';
import {
  ID_TYPES,
  parseNationalId,
  type IdType,
  type NationalId,
} from '../input/nationalId';
import {
  acceptValue,
  rejectValue,
  type ParseResult,
} from '../input/parseResult';
import { parsePhone } from '../input/phone';
import { formatUngroupedDecimal } from '../money/formatNumber';
import { BANKS, type Bank } from './banks';

export type PaymentDetails = NationalId & {
  bankCode: string;
  bankName: string;
  phone: string;
};

/** `paymentProfiles/{userId}` */
export type PaymentProfile = PaymentDetails & { userId: string };

export type PaymentProfileFormInput = {
  /** A bank code. */
  bank: string;
  idType: IdType;
  nationalId: string;
  phone: string;
};

export type PaymentProfileFormOutput = {
  bank: Bank;
  nationalId: NationalId;
  phone: string;
};

export function createPaymentProfileFormSchema(): Joi.ObjectSchema<PaymentProfileFormOutput> {
  return Joi.object<PaymentProfileFormOutput, false, PaymentProfileFormInput>({
    bank: createParsedField(parseBankCode),
    idType: Joi.valid(...ID_TYPES).required(),
    nationalId: Joi.when('idType', {
      switch: ID_TYPES.map(idType => ({
        is: idType,
        then: createParsedField(text => parseNationalId(text, idType)),
      })),
    }),
    phone: createParsedField(parsePhone),
  });
}

export function createPaymentDetails(
  output: PaymentProfileFormOutput,
): PaymentDetails {
  const { bank, nationalId, phone } = output;
  return { bankCode: bank.code, bankName: bank.name, ...nationalId, phone };
}

/** `V12345678` */
export function formatPlainNationalId(nationalId: NationalId): string {
  return `${nationalId.idType}${nationalId.idNumber}`;
}

/** Returns bank code, phone, ID and amount, one per line, for a bank app. */
export function formatBankAppText(
  details: PaymentDetails,
  amountBs: number,
): string {
  return [
    details.bankCode,
    details.phone,
    formatPlainNationalId(details),
    formatUngroupedDecimal(amountBs),
  ].join('\n');
}

function parseBankCode(code: string): ParseResult<Bank> {
  const bank = BANKS.find(candidate => candidate.code === code);
  return bank === undefined ? rejectValue('bank_required') : acceptValue(bank);
}
