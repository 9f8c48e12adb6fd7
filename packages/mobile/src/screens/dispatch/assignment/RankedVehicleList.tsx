// The assign sheet's vehicles, best first.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { BoardEmptyState } from '../../../components/dispatch/BoardEmptyState';
import { RankedVehicleCard } from '../../../components/dispatch/RankedVehicleCard';
import { Notice } from '../../../components/feedback/Notice';
import { SearchField } from '../../../components/inputs/SearchField';
import { isAwaitingPickup } from '../../../helpers/rides';
import type { RankingReason, Ride } from '../../../services/api/types';
import { QueryContent } from '../../common/QueryContent';
import type { AssignmentDraft } from './useAssignmentDraft';

const RECOMMENDED_REASONS: RankingReason[] = ['same_route', 'idle', 'busy'];

interface RankedVehicleListProps {
  ride: Ride;
  draft: AssignmentDraft;
  isSearchable: boolean;
  onEditRide: () => void;
}

export function RankedVehicleList({
  ride,
  draft,
  isSearchable,
  onEditRide,
}: RankedVehicleListProps): ReactNode {
  const { t } = useTranslation();
  const isWholeFleet = draft.search === '';

  return (
    <>
      {isSearchable && (
        <SearchField
          value={draft.search}
          placeholder={t('dispatch.assign.search')}
          onChangeText={draft.setSearch}
        />
      )}
      <QueryContent query={draft.rankingQuery} isCompact>
        {({ items, totalCount }) => (
          <>
            {items.length === 0 && (
              <BoardEmptyState listName="vehicles" search={draft.search} />
            )}
            {items.length > 0 && isWholeFleet && !draft.selected && (
              <Notice
                tone="warning"
                message={t('dispatch.assign.noneFits')}
                actionPlacement="beneath"
                action={
                  isAwaitingPickup(ride)
                    ? { label: t('ride.edit'), onPress: onEditRide }
                    : undefined
                }
              />
            )}
            {items.map(ranked => (
              <RankedVehicleCard
                key={ranked.vehicle.id}
                ranked={ranked}
                ride={ride}
                isBest={
                  isWholeFleet &&
                  ranked === draft.best &&
                  RECOMMENDED_REASONS.includes(ranked.reason)
                }
                isSelected={ranked === draft.selected}
                onSelect={draft.selectVehicle}
              />
            ))}
            {totalCount > items.length && (
              <AppText variant="secondary" color="textSecondary">
                {t('dispatch.assign.truncated', {
                  shownCount: items.length,
                  totalCount,
                })}
              </AppText>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
