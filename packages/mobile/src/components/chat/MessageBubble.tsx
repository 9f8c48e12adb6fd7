// One chat message: the user's own on the right, others' on the left.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

const VARIANT_COLORS = {
  received: { background: 'card', border: 'border', text: 'text' },
  deleted: {
    background: 'background',
    border: 'border',
    text: 'textSecondary',
  },
  sent: { background: 'primary', border: 'primary', text: 'onPrimary' },
  sending: { background: 'primaryTint', border: 'primaryMuted', text: 'text' },
  failed: { background: 'dangerTint', border: 'danger', text: 'text' },
} as const;

interface MessageBubbleProps {
  text: string;
  variant: keyof typeof VARIANT_COLORS;
  /** Stands above a message of someone else, and beneath the user's own. */
  caption: string;
  /** Shown beneath the caption. */
  actions?: ReactNode;
}

export function MessageBubble({
  text,
  variant,
  caption,
  actions,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, border, text: textColor } = VARIANT_COLORS[variant];
  const isOwn = variant !== 'received' && variant !== 'deleted';
  const captionText = (
    <AppText
      variant="caption"
      color={variant === 'failed' ? 'danger' : 'textSecondary'}
      style={[styles.caption, isOwn && styles.ownCaption]}
    >
      {caption}
    </AppText>
  );

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {!isOwn && captionText}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        <AppText selectable color={textColor}>
          {text}
        </AppText>
      </View>
      {isOwn && captionText}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: 6 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: 20,
  },
  ownBubble: { borderBottomRightRadius: 6 },
  otherBubble: { borderBottomLeftRadius: 6 },
  caption: { paddingHorizontal: 6 },
  ownCaption: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: 6 },
}));
