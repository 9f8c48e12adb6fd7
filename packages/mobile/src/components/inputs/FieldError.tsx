// The reason that an input or action was refused. Renders nothing without a message.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

export function FieldError({
  message = null,
}: {
  message?: string | null;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  useScreenReaderMessage(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <CircleAlert size={17} color={colors.danger} />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1, marginTop: -1 },
}));
