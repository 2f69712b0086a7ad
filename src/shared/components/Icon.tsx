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
  // An icon is a `Text`, which ignores `aria-hidden` on iOS and Android.
  return (
    <Ionicons
      aria-hidden
      accessible={false}
      importantForAccessibility="no"
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
}
