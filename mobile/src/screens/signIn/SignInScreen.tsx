import { joiResolver } from '@hookform/resolvers/joi';
import { createSignInFormSchema } from '@morocota/core';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Banner from '../../components/common/Banner';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import OfflineBanner from '../../components/common/OfflineBanner';
import ScreenLayout from '../../components/common/ScreenLayout';
import StyledText from '../../components/common/StyledText';
import TextField from '../../components/common/TextField';
import PrivacyLink from '../../components/signIn/PrivacyLink';
import { useFitsAboveKeyboard } from '../../hooks/signIn/useFitsAboveKeyboard';
import { usePendingLogin } from '../../hooks/signIn/usePendingLogin';
import { useRequestLogin } from '../../hooks/signIn/useRequestLogin';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { translateValidationError } from '../../i18n/translateValidationError';
import type { StackScreenProps } from '../../navigation/routes';
import { tw } from '../../theme';

// Height in dp from the top of the screen to the end of the Send button.
const CONTENT_HEIGHT = 500;

export default function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSpaceForHeadline = useFitsAboveKeyboard(CONTENT_HEIGHT);
  const { signOutReason } = useSession();
  const { pendingEmail } = usePendingLogin();
  const { requestCode, isSending, errorMessage } = useRequestLogin();
  const [schema] = useState(createSignInFormSchema);
  const { control, handleSubmit, setValue } = useForm({
    resolver: joiResolver(schema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  // Resumes a sign-in that a restart of the app interrupted.
  useEffect(() => {
    if (pendingEmail !== null && navigation.isFocused()) {
      setValue('email', pendingEmail);
      navigation.navigate('VerifyCode', { email: pendingEmail });
    }
  }, [pendingEmail, navigation, setValue]);

  const handleSend = handleSubmit(({ email }) =>
    requestCode(email, () => navigation.navigate('VerifyCode', { email })),
  );

  return (
    <ScreenLayout>
      <View style={tw`max-h-14 min-h-2 grow`} />
      <View style={tw`gap-3 px-2`}>
        {hasSpaceForHeadline && (
          <>
            <BrandMark size={64} />
            <StyledText role="heading" variant="display" style={tw`mt-3`}>
              {t('signIn.headline')}
              {'\n'}
              <Text style={tw`text-accent`}>{t('signIn.headlineAccent')}</Text>
            </StyledText>
          </>
        )}
        <StyledText
          variant="heading"
          weight="normal"
          color="secondary"
          style={tw`mb-4`}
        >
          {t('signIn.introduction')}
        </StyledText>
        {signOutReason !== null && (
          <Banner
            tone="info"
            icon={Info}
            message={t(`signIn.signOutReason.${signOutReason}`)}
          />
        )}
        {!isOnline && <OfflineBanner message={t('signIn.offline')} />}
        <TextField
          ref={field.ref}
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          value={field.value}
          error={
            translateValidationError(fieldState.error?.message, t) ??
            errorMessage
          }
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onSubmitEditing={() => handleSend()}
        />
        <Button
          label={t('signIn.sendCode')}
          isBusy={isSending}
          onPress={handleSend}
        />
      </View>
      <View style={tw`grow justify-end`}>
        <PrivacyLink onPress={() => navigation.navigate('Privacy')} />
      </View>
    </ScreenLayout>
  );
}
