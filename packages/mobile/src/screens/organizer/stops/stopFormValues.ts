// The stop form holds its coordinates as typed text.
import type { Coordinates } from '../../../adapters/dependencies';
import {
  formatDegrees,
  parseDegrees,
} from '../../../helpers/location/coordinates';
import { inputLimits } from '../../../services/api/formRules';
import type { Stop, StopKind } from '../../../services/api/types';

export interface StopFormValues {
  name: string;
  kind: StopKind;
  lat: string;
  lng: string;
  meetingNote: string;
}

export function buildStopFormValues(stop: Stop | undefined): StopFormValues {
  return {
    name: stop?.name ?? '',
    kind: stop?.kind ?? 'hotel',
    lat: stop ? formatDegrees(stop.lat) : '',
    lng: stop ? formatDegrees(stop.lng) : '',
    meetingNote: stop?.meetingNote ?? '',
  };
}

export function parseLocation(
  latText: string,
  lngText: string,
): Coordinates | null {
  const lat = parseDegrees(latText, inputLimits.StopInput.lat);
  const lng = parseDegrees(lngText, inputLimits.StopInput.lng);
  return lat === null || lng === null ? null : { lat, lng };
}
