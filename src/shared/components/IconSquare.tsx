import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

export function IconSquare({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.square, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
