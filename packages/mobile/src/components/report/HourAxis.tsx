// The labels beneath the hourly chart. Screen readers skip them, since each bar names its hour.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatHour,
  getAxisOffset,
  getInnerLabelHour,
  type HourRange,
} from '../../helpers/organizer/hourlyChart';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

const INNER_LABEL_WIDTH = 64;

interface HourAxisProps {
  range: HourRange;
  highlightedHour: number;
}

export function HourAxis({ range, highlightedHour }: HourAxisProps): ReactNode {
  const styles = useStyles();
  const innerHour = getInnerLabelHour(highlightedHour, range);
  const innerPercentage = getAxisOffset(innerHour, range) * 100;
  return (
    <View aria-hidden style={styles.axis}>
      <HourLabel hour={range.firstHour} />
      <View style={[styles.innerLabel, { left: `${innerPercentage}%` }]}>
        <HourLabel hour={innerHour} />
      </View>
      <HourLabel hour={range.firstHour + range.hourCount - 1} />
    </View>
  );
}

function HourLabel({ hour }: { hour: number }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
    >
      {formatHour(hour)}
    </AppText>
  );
}

const useStyles = createStyles(() => ({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    position: 'absolute',
    alignItems: 'center',
    width: INNER_LABEL_WIDTH,
    marginLeft: -INNER_LABEL_WIDTH / 2,
  },
}));
