// Texts that describe a vehicle on the board, in the current language.
import { i18next } from '../../i18n';
import { formatFirstName } from '../../i18n/formats';
import type { Person, Vehicle, VehicleSummary } from '../../services/api/types';

/** Returns "Van 4 · Marko". */
export function formatVehicleTitle(
  vehicle: VehicleSummary,
  driver: Person | null,
): string {
  return driver
    ? `${vehicle.label} · ${formatFirstName(driver.name)}`
    : vehicle.label;
}

/** Returns null for a vehicle without an override. */
export function describeCapacityOverride({
  capacityOverride,
  seats,
}: Vehicle): string | null {
  if (capacityOverride === null) {
    return null;
  }
  return capacityOverride === 0
    ? i18next.t('dispatch.capacity.outOfService')
    : i18next.t('dispatch.capacity.override', {
        capacity: capacityOverride,
        seats,
      });
}
