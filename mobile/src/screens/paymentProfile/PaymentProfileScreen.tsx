import {
  createPaymentDetails,
  formatPhone,
  createPaymentProfileFormSchema,
  type PaymentDetails,
  type PaymentProfileFormInput,
  type PaymentProfileFormOutput,
} from '@morocota/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Placeholder from '../../components/common/Placeholder';
import PlaceholderGroup from '../../components/common/PlaceholderGroup';
import StyledText from '../../components/common/StyledText';
import { useToast } from '../../components/common/toastContext';
import { hasVisibleError } from '../../components/forms/errorVisibility';
import LeaveFormSheet from '../../components/forms/LeaveFormSheet';
import { maskNationalIdText } from '../../components/forms/maskText';
import SaveErrorBanner from '../../components/forms/SaveErrorBanner';
import PaymentProfileFields from '../../components/paymentProfile/PaymentProfileFields';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { usePaymentProfile } from '../../hooks/paymentProfile/usePaymentProfile';
import { useSavePaymentProfile } from '../../hooks/paymentProfile/useSavePaymentProfile';
import { useSendRequests } from '../../hooks/requests/useSendRequests';
import { useUserId } from '../../hooks/useUserId';
import { useWhatsApp } from '../../hooks/useWhatsApp';
import { formatPaymentDetails } from '../../i18n/requestMessages';
import type { StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';
import RejectedChanges from '../requests/RejectedChanges';
import StackScreenLayout from '../StackScreenLayout';

export default function PaymentProfileScreen({
  navigation,
  route,
}: StackScreenProps<'PaymentProfile'>) {
  const { t } = useTranslation();
  const requestsToSend = route.params?.requestsToSend ?? null;
  const { profile, isLoading, isLoaded } = usePaymentProfile();
  const form = useSchemaForm(
    createPaymentProfileFormSchema,
    createFormInput(profile),
  );
  const { reset, formState } = form;
  const submission = useSubmission<'save'>();
  const leaveGuard = useLeaveGuard(
    formState.isDirty,
    submission.activeName !== null,
  );
  const saveProfile = useSavePaymentProfile();
  const sendRequests = useSendRequests();
  const { sendText } = useWhatsApp();
  const showToast = useToast();
  const userId = useUserId();

  // The profile can arrive after the form mounts. Edited input is never replaced.
  const isPristine = !formState.isDirty;
  useEffect(() => {
    if (isPristine) {
      reset(createFormInput(profile));
    }
  }, [profile, isPristine, reset]);

  async function saveAndContinue(
    output: PaymentProfileFormOutput,
  ): Promise<void> {
    const details = createPaymentDetails(output);
    const result = await saveProfile(details);
    if (!result.ok) {
      submission.setErrorMessage(result.errorMessage);
      return;
    }
    leaveGuard.allowLeaving();
    navigation.goBack();
    showToast({ message: t('paymentProfile.saved') });
    if (requestsToSend?.length === 0) {
      await sendText(formatPaymentDetails(details, t), null);
    } else if (requestsToSend !== null) {
      await sendRequests(requestsToSend, details);
    }
  }

  const isPrompt = requestsToSend !== null;
  return (
    <StackScreenLayout
      title={t(`paymentProfile.${isPrompt ? 'promptTitle' : 'title'}`)}
      footer={
        <>
          <SaveErrorBanner message={submission.errorMessage} />
          <Button
            icon={isPrompt ? MessageCircle : undefined}
            label={t(`paymentProfile.${isPrompt ? 'saveAndSend' : 'save'}`)}
            isDisabled={isLoading || hasVisibleError(formState)}
            isBusy={submission.activeName !== null}
            onPress={() =>
              submission.runAction('save', form.handleSubmit(saveAndContinue))
            }
          />
        </>
      }
    >
      <StyledText color="secondary">
        {t(`paymentProfile.${isPrompt ? 'prompt' : 'intro'}`)}
      </StyledText>
      <RejectedChanges documentId={userId} />
      {!isLoading && !isLoaded && (
        <Banner tone="warning" message={t('paymentProfile.loadFailed')} />
      )}
      {isLoading ? (
        <PlaceholderGroup style={tw`gap-9 pt-6`}>
          <Placeholder style={tw`h-12`} />
          <Placeholder style={tw`h-12`} />
          <Placeholder style={tw`h-12`} />
        </PlaceholderGroup>
      ) : (
        <PaymentProfileFields form={form} />
      )}
      <LeaveFormSheet {...leaveGuard.sheetProps} />
    </StackScreenLayout>
  );
}

function createFormInput(
  details: PaymentDetails | null,
): PaymentProfileFormInput {
  if (details === null) {
    return { bank: '', idType: 'V', nationalId: '', phone: '' };
  }
  const { bankCode, idType, idNumber, phone } = details;
  return {
    bank: bankCode,
    idType,
    nationalId: maskNationalIdText(idNumber, idType).text,
    phone: formatPhone(phone),
  };
}
