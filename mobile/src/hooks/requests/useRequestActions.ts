import type { PartialPayment, PaymentRequest } from '@morocota/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildAppendPaymentMutation,
  buildDeleteMutation,
  buildMarkPaidMutation,
  buildRemovePaymentMutation,
  buildReopenMutation,
} from '../../api/requestMutations';
import { useServices } from '../useServices';
import { useEnqueueMutation } from './useEnqueueMutation';

/** Each action resolves true once it is stored, and shows its own toast. */
type RequestActions = {
  /** Marks a pending request paid, or reopens a paid one. */
  toggleStatus: (request: PaymentRequest) => Promise<boolean>;
  deleteRequest: (request: PaymentRequest) => Promise<boolean>;
  removePayment: (
    request: PaymentRequest,
    payment: PartialPayment,
  ) => Promise<boolean>;
};

export function useRequestActions(): RequestActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const enqueueMutation = useEnqueueMutation();

  return useMemo(
    () => ({
      toggleStatus({ id, paidAt }) {
        if (paidAt !== null) {
          return enqueueMutation(buildReopenMutation(id, paidAt), {
            message: t('requests.reopened'),
            onUndo: () => enqueueMutation(buildMarkPaidMutation(id, paidAt)),
          });
        }
        const now = clock.getNow().toISOString();
        return enqueueMutation(buildMarkPaidMutation(id, now), {
          message: t('requests.markedPaid'),
          onUndo: () => enqueueMutation(buildReopenMutation(id, now)),
        });
      },

      deleteRequest({ id }) {
        return enqueueMutation(buildDeleteMutation(id), {
          message: t('requests.deleted'),
        });
      },

      removePayment(request, payment) {
        return enqueueMutation(
          buildRemovePaymentMutation(request.id, payment),
          {
            message: t('requests.detail.payment.removed'),
            onUndo: () =>
              enqueueMutation(buildAppendPaymentMutation(request, payment)),
          },
        );
      },
    }),
    [clock, enqueueMutation, t],
  );
}
