import type { NationalId } from '../input/nationalId';

/** `paymentProfiles/{userId}` */
export type PaymentProfile = NationalId & {
  userId: string;
  bankCode: string;
  bankName: string;
  phone: string;
};
