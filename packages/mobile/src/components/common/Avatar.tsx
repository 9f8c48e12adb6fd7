// A person's photo over their initials, which show while it loads or if it fails.
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  source?: ImageURISource | null;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

export function Avatar({
  name,
  source,
  size = 44,
  tone = 'neutral',
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
