// A photo with rounded corners. An icon shows while there is no image.
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageURISource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';

interface PhotoFrameProps {
  source: ImageURISource | null;
  resizeMode?: 'cover' | 'contain';
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoFrame({
  source,
  resizeMode = 'cover',
  style,
}: PhotoFrameProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <ImageIcon size={24} color={colors.textSecondary} />
      {source && (
        <Image
          source={source}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
