// The grabber at the top of a sheet.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.switchOff,
  },
}));
