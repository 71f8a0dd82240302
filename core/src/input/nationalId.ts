import { formatDecimal } from '../money/formatNumber';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import { normalizeText } from './text';

export const ID_TYPES = ['V', 'E', 'J'] as const;

export type IdType = (typeof ID_TYPES)[number];
export type NationalId = { idType: IdType; idNumber: string };

const RIF_WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2];
// The letter J has value 3 and weight 4 in SENIAT's checksum.
const RIF_TYPE_TERM = 12;

/** A letter in `text` overrides `defaultIdType`. */
export function parseNationalId(
  text: string,
  defaultIdType: IdType = 'V',
): ParseResult<NationalId> {
  const compactText = normalizeText(text)
    .toUpperCase()
    .replace(/[ .,:\u2010-\u2015-]/g, '')
    .replace(/^(CI|RIF)/, '');
  const typedIdType = ID_TYPES.find(type => compactText.startsWith(type));
  const idType = typedIdType ?? defaultIdType;
  const idNumber = typedIdType ? compactText.slice(1) : compactText;

  if (idNumber === '') {
    return rejectValue('id_required');
  }
  if (!/^\d+$/.test(idNumber)) {
    return rejectValue('id_invalid');
  }
  if (idType !== 'J') {
    // The personal RIF `V-1234567-8` would otherwise read as ID 12345678.
    if (/\d-\d$/.test(normalizeText(text))) {
      return rejectValue('id_has_check_digit');
    }
    return /^\d{6,8}$/.test(idNumber)
      ? acceptValue({ idType, idNumber })
      : rejectValue('id_length');
  }
  if (idNumber.length !== RIF_WEIGHTS.length + 1) {
    return rejectValue('rif_length');
  }
  return getRifCheckDigit(idNumber) === Number(idNumber.slice(-1))
    ? acceptValue({ idType, idNumber })
    : rejectValue('rif_check_digit');
}

/** `V-12.345.678`, `J-07013380-5` */
export function formatNationalId({ idType, idNumber }: NationalId): string {
  return idType === 'J'
    ? `J-${idNumber.slice(0, -1)}-${idNumber.slice(-1)}`
    : `${idType}-${formatDecimal(Number(idNumber), 0)}`;
}

function getRifCheckDigit(idNumber: string): number {
  const weightedSum = RIF_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(idNumber[index]),
    RIF_TYPE_TERM,
  );
  const checkDigit = 11 - (weightedSum % 11);
  return checkDigit >= 10 ? 0 : checkDigit;
}
