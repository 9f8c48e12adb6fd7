// The Google Maps style of each appearance.
import { darkPalette, lightPalette, type Palette } from './palettes';

// A later rule overrides an earlier one.
function buildMapStyle(palette: Palette) {
  const hidden = [{ visibility: 'off' }];
  const buildGeometryRule = (featureType: string, color: string) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    buildGeometryRule('all', palette.mapLand),
    buildGeometryRule('road', palette.mapStreet),
    buildGeometryRule('poi.park', palette.mapPark),
    buildGeometryRule('water', palette.mapWater),
    { elementType: 'labels.icon', stylers: hidden },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: palette.textSecondary }],
    },
    {
      elementType: 'labels.text.stroke',
      stylers: [{ color: palette.mapLand }],
    },
    { featureType: 'poi.business', stylers: hidden },
    { featureType: 'transit.line', stylers: hidden },
  ];
}

export const lightMapStyle = buildMapStyle(lightPalette);
export const darkMapStyle = buildMapStyle(darkPalette);
