// Chooses between sign-in, the wait for the account, and the signed-in screens.
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { RenderErrorBoundary } from '../components/feedback/RenderErrorBoundary';
import { ActiveEventProvider } from '../context/ActiveEventContext';
import { useDesignTokens } from '../context/AppearanceContext';
import { BannerProvider } from '../context/BannerContext';
import { useSession } from '../context/SessionContext';
import { useAccount } from '../hooks/account/useAccount';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ConnectionBanner } from '../screens/common/ConnectionBanner';
import { RenderErrorScreen } from '../screens/common/RenderErrorScreen';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactNode {
  const { services } = useSession();
  const { isDark } = useDesignTokens();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* The queue and location tracking run above the boundary, so they outlive an error. */}
      <RenderErrorBoundary
        key={services?.session.userId}
        renderFallback={onRetry => <RenderErrorScreen onRetry={onRetry} />}
      >
        {services === null ? (
          <SignInScreen />
        ) : (
          <QueryClientProvider client={services.queryClient}>
            <AccountGate />
          </QueryClientProvider>
        )}
      </RenderErrorBoundary>
    </>
  );
}

function AccountGate(): ReactNode {
  const accountQuery = useAccount();
  if (accountQuery.data === undefined) {
    return <AccountLoadingScreen query={accountQuery} />;
  }
  return (
    <ActiveEventProvider account={accountQuery.data}>
      <BannerProvider>
        <ConnectionBanner>
          <SignedInNavigator />
        </ConnectionBanner>
      </BannerProvider>
    </ActiveEventProvider>
  );
}
