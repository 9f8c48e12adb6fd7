// Rides by hour as bars. The peak is highlighted until a bar is tapped.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHour, getHourRange } from '../../helpers/organizer/hourlyChart';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HourAxis } from './HourAxis';
import { formatCount } from './reportFormats';

const PLOT_HEIGHT = 128;
const MIN_BAR_HEIGHT = 3;

interface HourlyChartProps {
  /** Indexed by the hour of the day. At least one count is positive. */
  rideCounts: readonly number[];
}

export function HourlyChart({ rideCounts }: HourlyChartProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
  const range = getHourRange(rideCounts);
  const bars = rideCounts
    .map((count, hour) => ({ count, hour }))
    .slice(range.firstHour, range.firstHour + range.hourCount);
  const peakCount = Math.max(...rideCounts);
  const selectedBar = bars.find(bar => bar.hour === selectedHour);
  const highlightedHour = selectedBar?.hour ?? rideCounts.indexOf(peakCount);

  function describeHour(hour: number, count: number): string {
    return t('report.chart.hour', {
      start: formatHour(hour),
      end: formatHour(hour + 1),
      rides: t('report.rideCount', { count }),
    });
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('report.chart.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {selectedBar
            ? describeHour(selectedBar.hour, selectedBar.count)
            : t('report.chart.peak', {
                rideCount: formatCount(peakCount),
                time: formatHour(highlightedHour),
              })}
        </AppText>
      </View>
      <View style={styles.plot}>
        {bars.map(({ count, hour }) => (
          <AppPressable
            key={hour}
            aria-label={describeHour(hour, count)}
            onPress={() => setSelectedHour(hour === selectedHour ? null : hour)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                hour === highlightedHour && styles.highlightedBar,
                { height: (PLOT_HEIGHT * count) / peakCount },
              ]}
            />
          </AppPressable>
        ))}
      </View>
      <HourAxis range={range} highlightedHour={highlightedHour} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, marginHorizontal: -2 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '80%',
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 4,
    backgroundColor: colors.primaryMuted,
  },
  emptyBar: { backgroundColor: colors.fill },
  highlightedBar: { backgroundColor: colors.primary },
}));
