// Map colours of each appearance, and the Google Maps styles that apply them.
import { darkPalette, lightPalette } from './palettes';

export const lightMapColors = {
  land: '#EEF0EC',
  road: '#FFFFFF',
  park: '#D6EACF',
  water: '#BFDCF5',
  label: lightPalette.textSecondary,
};

type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#1B1E24',
  road: '#30343D',
  park: '#18291F',
  water: '#10263C',
  label: darkPalette.textSecondary,
};

// A later rule overrides an earlier one.
function buildMapStyle({ land, road, park, water, label }: MapColors) {
  const hidden = [{ visibility: 'off' }];
  const buildGeometryRule = (featureType: string, color: string) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    buildGeometryRule('all', land),
    buildGeometryRule('road', road),
    buildGeometryRule('poi.park', park),
    buildGeometryRule('water', water),
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi.business', stylers: hidden },
    { featureType: 'transit.line', stylers: hidden },
  ];
}

export const lightMapStyle = buildMapStyle(lightMapColors);
export const darkMapStyle = buildMapStyle(darkMapColors);
