// Sign-in with the identity provider.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RouteIllustration } from '../../components/auth/RouteIllustration';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { describeError } from '../../services/api/errorMessages';
import { ApiError, NetworkError } from '../../services/api/errors';
import { createStyles } from '../../theme/createStyles';

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { identityProvider } = useDependencies();
  const { hasExpired, signIn } = useSession();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const isRequestError =
    error instanceof ApiError || error instanceof NetworkError;

  function handleSignIn(): void {
    setIsSigningIn(true);
    setError(null);
    void signIn()
      .catch(setError)
      .finally(() => setIsSigningIn(false));
  }

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <RouteIllustration />
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={styles.brand}>
          <BrandMark />
          <AppText variant="title">Vozi</AppText>
        </View>
        <AppText role="heading" variant="display">
          {t('auth.headline')}
        </AppText>
        <AppText color="textSecondary" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
        {hasExpired && !error && (
          <Notice tone="warning" message={t('errors.unauthenticated')} />
        )}
        {error && (
          <Notice
            tone="danger"
            message={
              isRequestError
                ? describeError(error)
                : t('errors.invalid_id_token')
            }
          />
        )}
        <Button
          label={
            error
              ? t('common.retry')
              : t('auth.continueWith', { provider: identityProvider.name })
          }
          isLoading={isSigningIn}
          onPress={handleSignIn}
        />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {t('auth.accessNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  panel: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  footnote: { textAlign: 'center' },
}));
