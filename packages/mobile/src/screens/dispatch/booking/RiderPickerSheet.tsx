// Searches the event's riders, and offers a guest for someone who is not among them.
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { NoSearchResults } from '../../../components/feedback/NoSearchResults';
import { SearchField } from '../../../components/inputs/SearchField';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import { usePhotoSource } from '../../../hooks/account/usePhotos';
import { useRiderSearch } from '../../../hooks/dispatch/useRiderSearch';
import { useDebouncedValue } from '../../../hooks/ui/useDebouncedValue';
import { formatName } from '../../../i18n/formats';
import type { Rider } from '../../../services/api/types';
import { QueryContent } from '../../common/QueryContent';

interface RiderPickerSheetProps {
  onSelectRider: (rider: Rider) => void;
  /** Receives the search text as the guest's name. */
  onSelectGuest: (name: string) => void;
  onClose: () => void;
}

export function RiderPickerSheet({
  onSelectRider,
  onSelectGuest,
  onClose,
}: RiderPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const ridersQuery = useRiderSearch(useDebouncedValue(search.trim()));

  return (
    <ModalSheet
      isVisible
      isFullHeight
      title={t('dispatch.booking.pickerTitle')}
      onClose={onClose}
    >
      <SearchField
        value={search}
        placeholder={t('dispatch.booking.search')}
        onChangeText={setSearch}
      />
      <RowGroup>
        <ListRow
          icon={UserPlus}
          iconTone="primary"
          title={t('dispatch.booking.guest')}
          subtitle={t('dispatch.booking.guestHint')}
          onPress={() => onSelectGuest(search.trim())}
        />
      </RowGroup>
      <QueryContent query={ridersQuery} isCompact>
        {riders =>
          riders.length === 0 && search !== '' ? (
            <NoSearchResults isCompact />
          ) : (
            <RowGroup>
              {riders.map(rider => (
                <RiderRow
                  key={rider.membershipId}
                  rider={rider}
                  onPress={() => onSelectRider(rider)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </ModalSheet>
  );
}

function RiderRow({
  rider,
  onPress,
}: {
  rider: Rider;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const photoSource = usePhotoSource(rider.photoId);
  const name = formatName(rider.name);
  const details = [...rider.groupNames, rider.phone]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      leading={<Avatar name={name} source={photoSource} size={38} />}
      title={name}
      subtitle={rider.hasOpenRide ? t('dispatch.booking.hasOpenRide') : details}
      isDisabled={rider.hasOpenRide}
      onPress={onPress}
    />
  );
}
