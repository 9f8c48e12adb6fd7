// A list row that acts as a switch across its whole width.
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Toggle, type ToggleProps } from './Toggle';
import { ToggleTrack } from './ToggleTrack';

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isOnInverse'
> &
  Pick<ToggleProps, 'value' | 'onChange' | 'isDisabled'>;

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <Toggle
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      value={value}
      onChange={onChange}
      isDisabled={isDisabled}
    >
      <ListRow
        {...rowProps}
        trailing={<ToggleTrack isOn={value} isDisabled={isDisabled} />}
      />
    </Toggle>
  );
}
