// A stop's coordinates, tapped on the map or typed.
import { useRef, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Coordinates, MapHandle } from '../../../adapters/dependencies';
import { AppText } from '../../../components/common/AppText';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormTextField } from '../../../components/form/FormTextField';
import { useDependencies } from '../../../context/DependenciesContext';
import {
  formatDegrees,
  parseDegrees,
} from '../../../helpers/location/coordinates';
import { inputLimits } from '../../../services/api/formRules';
import { createStyles } from '../../../theme/createStyles';
import { parseLocation, type StopFormValues } from './stopFormValues';
import { StopLocationMap } from './StopLocationMap';

const AXES = ['lat', 'lng'] as const;
// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface StopLocationFieldsProps {
  form: UseFormReturn<StopFormValues>;
  stopId: string | undefined;
}

export function StopLocationFields({
  form,
  stopId,
}: StopLocationFieldsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasMap = useDependencies().MapView !== null;
  const mapRef = useRef<MapHandle>(null);
  const [latText, lngText] = useWatch({ control: form.control, name: AXES });
  const location = parseLocation(latText, lngText);

  function handleMapPress(coordinates: Coordinates): void {
    for (const axis of AXES) {
      form.setValue(axis, formatDegrees(coordinates[axis]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function showTypedLocation(): void {
    if (location) {
      mapRef.current?.fitToCoordinates([location]);
    }
  }

  function validateDegrees(
    text: string,
    axis: keyof Coordinates,
  ): string | true {
    const limits = inputLimits.StopInput[axis];
    return (
      parseDegrees(text, limits) !== null || t('organizer.numberRange', limits)
    );
  }

  return (
    <>
      {hasMap && (
        <StopLocationMap
          ref={mapRef}
          stopId={stopId}
          location={location}
          onPress={handleMapPress}
        />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t(hasMap ? 'organizer.stops.mapHint' : 'organizer.stops.noMapHint')}
      </AppText>
      <FieldRow>
        {AXES.map(axis => (
          <FormTextField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`organizer.stops.${axis}`)}
            keyboardType={KEYBOARD_TYPE}
            autoCorrect={false}
            rules={{ validate: text => validateDegrees(text, axis) }}
            onBlur={showTypedLocation}
          />
        ))}
      </FieldRow>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.xs },
}));
