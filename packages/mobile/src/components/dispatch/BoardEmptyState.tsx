// Says why one of the board's lists has no rows.
import BusFront from 'lucide-react-native/icons/bus-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';
import { NoSearchResults } from '../feedback/NoSearchResults';

const LIST_ICONS = { pending: CircleCheck, active: Route, vehicles: BusFront };

export type BoardListName = keyof typeof LIST_ICONS;

interface BoardEmptyStateProps {
  listName: BoardListName;
  search: string;
  action?: ButtonProps;
}

export function BoardEmptyState({
  listName,
  search,
  action,
}: BoardEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (search !== '') {
    return <NoSearchResults isCompact />;
  }
  return (
    <EmptyState
      icon={LIST_ICONS[listName]}
      title={t(`dispatch.empty.${listName}.title`)}
      body={t(`dispatch.empty.${listName}.body`)}
      action={action}
      isCompact
    />
  );
}
