// Says why there is nothing to show, and offers the action that changes it.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { IconTile } from '../common/IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Shown beneath `action`. */
  secondaryAction?: ButtonProps;
  /** A smaller form for sheets and sections. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'primary',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const buttonSize = isCompact ? 'small' : 'regular';
  return (
    <View style={[styles.container, !isCompact && styles.fullSize]}>
      <IconTile
        icon={icon}
        tone={tone}
        size={isCompact ? 'medium' : 'large'}
        isRound
      />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isCompact ? 'button' : 'title'}
          style={styles.centered}
        >
          {title}
        </AppText>
        {!!body && (
          <AppText
            variant={isCompact ? 'secondary' : 'body'}
            color="textSecondary"
            style={styles.centered}
          >
            {body}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button size={buttonSize} {...action} />
          {secondaryAction && <Button size={buttonSize} {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  fullSize: { flexGrow: 1, gap: 20 },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  centered: { textAlign: 'center' },
  actions: { minWidth: 196, maxWidth: '100%', gap: spacing.sm },
}));
