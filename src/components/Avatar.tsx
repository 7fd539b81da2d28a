import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { Text } from './Text';

const AVATAR_TONES: readonly Tone[] = ['brand', 'info', 'warning', 'demo'];

interface AvatarProps {
  name: string;
  /** People and shops are round; brands are square. */
  shape?: 'round' | 'square';
  size?: number;
}

/** Skips lowercase words when it can, so that "Mar de Brea" gives "MB". */
function getInitials(name: string): string {
  const initials = name.split(/[\s._-]+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const capitals = initials.filter((initial) => initial !== initial.toLowerCase());
  return (capitals.length > 0 ? capitals : initials).slice(0, 2).join('').toUpperCase();
}

function pickTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'brand';
}

export function Avatar({ name, shape = 'round', size = 44 }: AvatarProps): ReactElement {
  const { fill, text } = useAppTheme().tones[pickTone(name)];
  const borderRadius = shape === 'round' ? radii.pill : size / 4;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      <Text
        variant={size < 40 ? 'caption' : 'item'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: text }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
