// Stands in for the identity provider's page: the tester picks who to be.
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { Avatar } from '../../src/components/common/Avatar';
import { ListRow } from '../../src/components/lists/ListRow';
import { RowGroup } from '../../src/components/lists/RowGroup';
import { ModalSheet } from '../../src/components/sheets/ModalSheet';
import { AppearanceProvider } from '../../src/context/AppearanceContext';
import type { TestAccount } from './devIdentityApi';

export interface TestAccountSheetProps {
  accounts: TestAccount[];
  /** Receives null when the sheet is closed. */
  onSelect: (account: TestAccount | null) => void;
}

const NEW_USER = { name: 'New user', description: 'Has never signed in' };

export function TestAccountSheet({
  accounts,
  onSelect,
}: TestAccountSheetProps): ReactNode {
  return (
    <AppearanceProvider appearance="device">
      <ModalSheet
        isVisible
        title="Test accounts"
        onClose={() => onSelect(null)}
      >
        <RowGroup>
          {accounts.map(account => (
            <ListRow
              key={account.subject}
              leading={<Avatar name={account.name} size={38} />}
              title={account.name}
              subtitle={account.description}
              onPress={() => onSelect(account)}
            />
          ))}
          <ListRow
            icon={UserPlus}
            title={NEW_USER.name}
            subtitle={NEW_USER.description}
            onPress={() =>
              onSelect({
                ...NEW_USER,
                subject: `user.${createUuid().slice(0, 8)}`,
              })
            }
          />
        </RowGroup>
      </ModalSheet>
    </AppearanceProvider>
  );
}
