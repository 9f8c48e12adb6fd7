// An on/off switch.
import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { ToggleTrack } from './ToggleTrack';

export interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  accessibilityHint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Replaces the bare track, to make a larger area act as the switch. */
  children?: ReactNode;
}

export function Toggle({
  label,
  accessibilityHint,
  value,
  onChange,
  isDisabled = false,
  children,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      {children ?? <ToggleTrack isOn={value} isDisabled={isDisabled} />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
