import { announcements } from './announcements';
import { auth, authErrors } from './auth';
import { chat, chatErrors } from './chat';
import { common } from './common';
import { device } from './device';
import { dispatch, dispatchErrors } from './dispatch';
import { driver, driverErrors } from './driver';
import { forms } from './forms';
import { imports, importsErrors } from './imports';
import { location } from './location';
import { map } from './map';
import { notifications } from './notifications';
import { offline } from './offline';
import { organizer, organizerErrors } from './organizer';
import { participants, participantsErrors } from './participants';
import { people } from './people';
import { photos, photosErrors } from './photos';
import { report } from './report';
import { ride, rideErrors } from './ride';
import { rider } from './rider';
import { settings } from './settings';
import { time } from './time';
import { requestErrors, validation } from './requests';

export const en = {
  announcements,
  auth,
  chat,
  common,
  device,
  dispatch,
  driver,
  forms,
  imports,
  location,
  map,
  notifications,
  offline,
  organizer,
  participants,
  people,
  photos,
  report,
  ride,
  rider,
  settings,
  time,
  validation,
  // Keyed by the API's error codes.
  errors: {
    ...authErrors,
    ...chatErrors,
    ...dispatchErrors,
    ...driverErrors,
    ...importsErrors,
    ...organizerErrors,
    ...participantsErrors,
    ...photosErrors,
    ...rideErrors,
    ...requestErrors,
  },
};
