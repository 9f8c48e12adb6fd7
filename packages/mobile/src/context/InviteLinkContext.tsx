// Holds the code of an opened invitation link, also while the user signs in.
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { parseInviteLink } from '../helpers/inviteCodes';
import { createRequiredContext } from './createRequiredContext';
import { useDependencies } from './DependenciesContext';

interface InviteLinkContextValue {
  linkedCode: string | null;
  clearLinkedCode: () => void;
}

const [InviteLinkContext, useInviteLink] =
  createRequiredContext<InviteLinkContextValue>('InviteLinkProvider');

export { useInviteLink };

export function InviteLinkProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { links } = useDependencies();
  const [linkedCode, setLinkedCode] = useState<string | null>(null);

  useEffect(
    // The identity provider's redirect also arrives as a URL, and must not clear the code.
    () =>
      links.addUrlListener(url =>
        setLinkedCode(code => parseInviteLink(url) ?? code),
      ),
    [links],
  );

  const value = useMemo(
    () => ({ linkedCode, clearLinkedCode: () => setLinkedCode(null) }),
    [linkedCode],
  );

  return <InviteLinkContext value={value}>{children}</InviteLinkContext>;
}
