// The passenger count of the ride form.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/inputs/FieldError';
import { Stepper } from '../../../components/inputs/Stepper';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useMembership } from '../../../context/ActiveEventContext';
import { inputLimits } from '../../../services/api/formRules';

interface PassengersFieldProps {
  value: number;
  limit: number;
  error: string | null;
  onChange: (value: number) => void;
}

export function PassengersField({
  value,
  limit,
  error,
  onChange,
}: PassengersFieldProps): ReactNode {
  const { t } = useTranslation();
  const isRider = useMembership().role === 'rider';
  const label = t('ride.form.passengers');

  return (
    <>
      <RowGroup>
        <ListRow
          title={label}
          subtitle={t(isRider ? 'ride.form.ownLimit' : 'ride.form.limit', {
            limit,
          })}
          trailing={
            <Stepper
              label={label}
              value={value}
              min={inputLimits.RideInput.passengers.minimum}
              max={limit}
              onChange={onChange}
            />
          }
        />
      </RowGroup>
      <FieldError message={error} />
    </>
  );
}
