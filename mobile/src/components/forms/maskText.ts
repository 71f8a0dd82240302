import { parseNationalId, parsePhone, type IdType } from '@morocota/core';
import {
  createNumberMask,
  formatWithMask,
  type Mask,
} from 'react-native-mask-input';

// A mask drops whatever does not fit, which can turn a bad paste into another
// valid number. So text is masked only if it parses or is being typed.

const PHONE_MASK = createMask('####-###-####');
const RIF_MASK = createMask('########-#');
const CEDULA_MASK = createNumberMask({ delimiter: '.', precision: 0 });

export function maskPhoneText(text: string): string {
  const phone = parsePhone(text);
  if (phone.ok) {
    return applyMask(phone.value, PHONE_MASK);
  }
  const isPrefix =
    phone.errorCode === 'phone_too_short' && /^04[\d-]*$/.test(text);
  return isPrefix ? applyMask(text, PHONE_MASK) : text;
}

/** A letter in valid `text` replaces `idType`. */
export function maskNationalIdText(
  text: string,
  idType: IdType,
): { idType: IdType; text: string } {
  const nationalId = parseNationalId(text, idType);
  if (nationalId.ok) {
    const { value } = nationalId;
    return {
      idType: value.idType,
      text: applyMask(value.idNumber, getIdMask(value.idType)),
    };
  }
  const isPrefix = /^\.?(\d\.?){0,8}$|^\d{8}-$/.test(text);
  return { idType, text: isPrefix ? applyMask(text, getIdMask(idType)) : text };
}

function getIdMask(idType: IdType): Mask {
  return idType === 'J' ? RIF_MASK : CEDULA_MASK;
}

function createMask(pattern: string): Mask {
  return [...pattern].map(character => (character === '#' ? /\d/ : character));
}

function applyMask(text: string, mask: Mask): string {
  return formatWithMask({ text: text.replace(/\D/g, ''), mask }).masked;
}
