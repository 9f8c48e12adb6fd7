// The small uppercase heading above a group.
import type { ReactNode } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

interface SectionHeadingProps {
  title: string;
  /** Adds the spacing that the gap of a Screen supplies outside a virtualized list. */
  isInList?: boolean;
}

export function SectionHeading({
  title,
  isInList = false,
}: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={[styles.heading, isInList ? styles.inList : styles.inScreen]}
    >
      {title}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    paddingHorizontal: spacing.xs,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  inScreen: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
  inList: { paddingTop: spacing.sm + spacing.md, paddingBottom: spacing.sm },
}));
