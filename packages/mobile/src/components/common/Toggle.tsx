// An on/off switch.
import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from './AppPressable';
import { ToggleTrack } from './ToggleTrack';

export interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Replaces the bare track, to make a larger area act as the switch. */
  children?: ReactNode;
}

export function Toggle({
  label,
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
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, isDisabled && styles.disabled]}
    >
      {children ?? <ToggleTrack isOn={value} />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ opacities, sizes }) => ({
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
}));
