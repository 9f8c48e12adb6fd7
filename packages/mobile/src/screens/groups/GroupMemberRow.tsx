// A participant, with a button that adds them to a group or removes them from it.
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useShowBanner } from '../../context/BannerContext';
import { useSetGroupMember } from '../../hooks/event/useGroups';
import { formatName } from '../../i18n/formats';
import { describeError } from '../../services/api/errorMessages';
import type { Participant } from '../../services/api/types';
import { ParticipantRow } from '../participants/ParticipantRow';

const BUTTON_APPEARANCES = {
  add: { icon: Plus, variant: 'tinted' },
  remove: { icon: UserMinus, variant: 'fill' },
  checked: { icon: Check, variant: 'primary' },
} as const;

interface GroupMemberRowProps {
  groupId: string;
  participant: Participant;
  /** Marks a member, for a list that also holds other participants. */
  hasCheckMark?: boolean;
}

/** Needs a `key` in a list, so that a recycled row does not inherit a running request. */
export function GroupMemberRow({
  groupId,
  participant,
  hasCheckMark = false,
}: GroupMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const change = useSetGroupMember(groupId, participant.id);
  const name = formatName(participant.name);
  const isMember = participant.groups.some(group => group.id === groupId);
  const memberAppearance = hasCheckMark ? 'checked' : 'remove';

  function handleToggle(): void {
    // Unlike a callback of `mutate`, this also reports a failure after the row has left the screen.
    change.mutateAsync(!isMember).catch((error: Error) =>
      showBanner({
        tone: 'danger',
        icon: UserX,
        title: name,
        body: describeError(error),
      }),
    );
  }

  return (
    <ParticipantRow
      participant={participant}
      trailing={
        <IconButton
          {...BUTTON_APPEARANCES[isMember ? memberAppearance : 'add']}
          label={t(
            `participants.groups.${isMember ? 'removeMember' : 'addMember'}`,
            { name },
          )}
          isLoading={change.isPending}
          onPress={handleToggle}
        />
      }
    />
  );
}
