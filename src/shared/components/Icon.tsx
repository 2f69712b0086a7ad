import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the surrounding control provides the accessible name. */
export function Icon({ name, size = 20, color }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
