// The windows of one day's service hours.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ServiceDayInput } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { FieldRow } from '../form/FieldRow';
import { FormDateTimeField } from '../form/FormDateTimeField';

interface ServiceWindowFieldsProps {
  control: Control<ServiceDayInput>;
  maxWindowCount: number;
}

export function ServiceWindowFields({
  control,
  maxWindowCount,
}: ServiceWindowFieldsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'windows',
  });
  const windows = useWatch({ control, name: 'windows' });

  function getEndHint(index: number): string | undefined {
    const window = windows[index];
    return window && window.end <= window.start
      ? t('organizer.serviceHours.nextDay')
      : undefined;
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.window}>
          <View style={styles.times}>
            <FieldRow>
              <FormDateTimeField
                control={control}
                name={`windows.${index}.start`}
                mode="time"
                label={t('organizer.serviceHours.start')}
              />
              <FormDateTimeField
                control={control}
                name={`windows.${index}.end`}
                mode="time"
                label={t('organizer.serviceHours.end')}
                hint={getEndHint(index)}
              />
            </FieldRow>
          </View>
          {fields.length > 1 && (
            <View style={styles.removal}>
              <IconButton
                icon={X}
                label={t('organizer.serviceHours.removeWindow', {
                  number: index + 1,
                })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < maxWindowCount && (
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={t('organizer.serviceHours.addWindow')}
          onPress={() =>
            append({
              start: windows[windows.length - 1]?.end ?? '00:00',
              end: '23:59',
            })
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  window: { flexDirection: 'row', gap: spacing.sm },
  times: { flex: 1 },
  removal: { paddingTop: 10 },
}));
