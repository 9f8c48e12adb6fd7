// The pickup and destination of the ride form, each chosen from a sheet.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STOP_ICONS } from '../../../components/ride/stopIcons';
import { StopPairCard } from '../../../components/ride/StopPairCard';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import type { RideFormValues } from '../../../helpers/ride/rideForm';
import type { Stop } from '../../../services/api/types';

type StopFieldName = 'fromStopId' | 'toStopId';

interface StopsFieldProps {
  stops: Stop[];
  fromStop: Stop | undefined;
  toStop: Stop | undefined;
  /** A missing stop is an error only after the first submit. */
  isSubmitted: boolean;
  onChange: (changes: Partial<Pick<RideFormValues, StopFieldName>>) => void;
}

export function StopsField({
  stops,
  fromStop,
  toStop,
  isSubmitted,
  onChange,
}: StopsFieldProps): ReactNode {
  const { t } = useTranslation();
  // A form that opens with only a destination asks for the origin at once.
  const [openField, setOpenField] = useState<StopFieldName | null>(
    toStop && !fromStop ? 'fromStopId' : null,
  );
  const options = stops.map(stop => ({
    value: stop.id,
    label: stop.name,
    subtitle: t(`ride.stopKinds.${stop.kind}`),
    icon: STOP_ICONS[stop.kind],
  }));

  function getErrorMessage(): string | null {
    if (fromStop && toStop) {
      return fromStop === toStop ? t('errors.same_stops') : null;
    }
    return isSubmitted
      ? t(fromStop ? 'ride.form.toRequired' : 'ride.form.fromRequired')
      : null;
  }

  return (
    <>
      <StopPairCard
        from={fromStop}
        to={toStop}
        error={getErrorMessage()}
        onPressFrom={() => setOpenField('fromStopId')}
        onPressTo={() => setOpenField('toStopId')}
        onSwap={() =>
          onChange({
            fromStopId: toStop?.id ?? null,
            toStopId: fromStop?.id ?? null,
          })
        }
      />
      <OptionSheet
        isVisible={openField === 'fromStopId'}
        title={t('ride.form.fromTitle')}
        options={options}
        selectedValues={[fromStop?.id]}
        onSelect={fromStopId => onChange({ fromStopId })}
        onClose={() => setOpenField(null)}
      />
      <OptionSheet
        isVisible={openField === 'toStopId'}
        title={t('ride.form.toTitle')}
        options={options}
        selectedValues={[toStop?.id]}
        onSelect={toStopId => onChange({ toStopId })}
        onClose={() => setOpenField(null)}
      />
    </>
  );
}
