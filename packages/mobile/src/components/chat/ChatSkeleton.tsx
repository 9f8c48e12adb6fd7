// The shape of a chat while its messages load.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Skeleton } from '../feedback/Skeleton';

export function ChatSkeleton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.thread}
    >
      <Skeleton height={42} width="60%" radius={20} />
      <View style={styles.ownMessage}>
        <Skeleton height={42} width="50%" radius={20} />
      </View>
      <Skeleton height={64} width="72%" radius={20} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  thread: { gap: spacing.lg, paddingVertical: spacing.md },
  ownMessage: { alignItems: 'flex-end' },
}));
