import { router } from 'expo-router';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, GradientBackground, Logo, Notice, Screen, Text } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { ThemeScope } from '@/theme';

import { GoogleLogo } from './GoogleLogo';
import { SignInIllustration } from './SignInIllustration';
import { useSessionStore } from './useSessionStore';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const signIn = useSignIn();

  return (
    <Screen onDark topInset={false} showOfflineBanner={false} contentClassName="gap-6 px-0 pt-0">
      <GradientBackground
        className="grow overflow-hidden rounded-b-[44px] pb-6"
        style={{ paddingTop: insets.top }}
      >
        <SignInIllustration />
      </GradientBackground>

      <View className="items-center gap-2.5 px-4">
        <Logo size={38} wordmark />
        <Text variant="section" weight="regular" tone="secondary" align="center">
          {t('auth.tagline')}
        </Text>
      </View>

      <View className="gap-3 px-4">
        <SignInNotice error={signIn.error} />
        {/* Google's branding rules allow no indigo fill, so the button is light in both themes. */}
        <ThemeScope name="light">
          <Button
            variant="secondary"
            size="large"
            className="gap-3"
            icon={<GoogleLogo />}
            title={t('auth.continueWithGoogle')}
            loading={signIn.isPending}
            disabled={isOffline}
            onPress={() => signIn.mutate()}
          />
        </ThemeScope>
        <Text variant="caption" tone="secondary" align="center" className="px-4">
          <Trans
            i18nKey="auth.consent"
            components={{
              privacy: <LegalLink href="/legal/privacy" />,
              terms: <LegalLink href="/legal/terms" />,
            }}
          />
        </Text>
      </View>
    </Screen>
  );
}

function SignInNotice({ error }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const wasRevoked = useSessionStore((state) => state.wasRevoked);

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('auth.offlineTitle')}
        message={t('auth.offlineMessage')}
      />
    );
  }
  if (error) {
    return <Notice tone="danger" title={t('auth.failedTitle')} message={getErrorMessage(error)} />;
  }
  return wasRevoked ? <Notice message={t('errors.unauthorized')} /> : null;
}

function LegalLink({ href, children }) {
  return (
    <Text
      role="link"
      variant="caption"
      weight="semibold"
      tone="accent"
      onPress={() => router.push(href)}
    >
      {children}
    </Text>
  );
}
