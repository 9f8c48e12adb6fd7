// The app with the test identity provider. Both development entries render it.
import { useMemo, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { Dependencies } from '../src/adapters/dependencies';
import {
  createIdToken,
  listTestAccounts,
  type TestAccount,
} from './identity/devIdentityApi';
import {
  TestAccountSheet,
  type TestAccountSheetProps,
} from './identity/TestAccountSheet';

interface DevAppProps {
  dependencies: Omit<Dependencies, 'identityProvider'>;
}

export function DevApp({ dependencies }: DevAppProps): ReactNode {
  const [sheetProps, setSheetProps] = useState<TestAccountSheetProps | null>(
    null,
  );

  const devDependencies = useMemo((): Dependencies => {
    async function requestIdToken(nonce: string): Promise<string | null> {
      const accounts = await listTestAccounts(dependencies.apiUrl);
      const account = await new Promise<TestAccount | null>(onSelect =>
        setSheetProps({ accounts, onSelect }),
      );
      setSheetProps(null);
      return account && createIdToken(dependencies.apiUrl, account, nonce);
    }
    return {
      ...dependencies,
      identityProvider: { name: 'Test ID', requestIdToken },
    };
  }, [dependencies]);

  return (
    <SafeAreaProvider>
      <App dependencies={devDependencies} />
      {sheetProps && <TestAccountSheet {...sheetProps} />}
    </SafeAreaProvider>
  );
}
