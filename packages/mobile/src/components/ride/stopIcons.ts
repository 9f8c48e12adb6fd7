// The icon of each kind of stop.
import Bed from 'lucide-react-native/icons/bed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Trophy from 'lucide-react-native/icons/trophy';

export const STOP_ICONS = {
  hotel: Bed,
  venue: Trophy,
  airport: Plane,
  other: MapPin,
};
