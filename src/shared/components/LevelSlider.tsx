import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, opacities, useTheme } from '@/lib/theme';

import { getKeyboardProps } from './keyboardProps';

const MAX_LEVEL = 100;
const LARGE_STEP = 10;

interface LevelSliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** Called once, when the thumb or key is released. */
  onCommit: (level: number) => void;
  /** Called with each level while sliding, and with `null` on release. */
  onPreview?: (level: number | null) => void;
  disabled?: boolean;
}

function clampLevel(level: number): number {
  return Math.min(MAX_LEVEL, Math.max(0, Math.round(level)));
}

export function LevelSlider({ label, value, onCommit, onPreview, disabled }: LevelSliderProps) {
  const { colors } = useTheme();
  const [draftLevel, setDraftLevel] = useState<number | null>(null);
  const level = draftLevel ?? value;

  function previewLevel(newLevel: number) {
    setDraftLevel(clampLevel(newLevel));
    onPreview?.(clampLevel(newLevel));
  }

  function commitLevel(newLevel: number) {
    onCommit(clampLevel(newLevel));
    setDraftLevel(null);
    onPreview?.(null);
  }

  const keyboardProps = getKeyboardProps(
    {
      ArrowLeft: () => previewLevel(level - 1),
      ArrowDown: () => previewLevel(level - 1),
      ArrowRight: () => previewLevel(level + 1),
      ArrowUp: () => previewLevel(level + 1),
      PageDown: () => previewLevel(level - LARGE_STEP),
      PageUp: () => previewLevel(level + LARGE_STEP),
      Home: () => previewLevel(0),
      End: () => previewLevel(MAX_LEVEL),
    },
    () => commitLevel(level),
  );
  const accessibilityProps = {
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': MAX_LEVEL,
    'aria-valuenow': level,
    'aria-disabled': disabled,
  };
  // The library's browser version has no keyboard support, and takes its dimensions as props.
  const browserProps = Platform.select({
    web: {
      ...accessibilityProps,
      ...(!disabled && { ...keyboardProps, tabIndex: 0 as const }),
      trackHeight: 8,
      thumbSize: 28,
      thumbStyle: styles.browserThumb,
    },
  });

  const slider = (
    <Slider
      {...browserProps}
      testID="level-slider"
      importantForAccessibility="no"
      disabled={disabled}
      tapToSeek
      step={1}
      minimumValue={0}
      maximumValue={MAX_LEVEL}
      value={level}
      onSlidingStart={() => previewLevel(level)}
      // The library also reports changes of the `value` prop, which are not user input.
      onValueChange={(newLevel) => draftLevel !== null && previewLevel(newLevel)}
      onSlidingComplete={commitLevel}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={Platform.OS === 'android' ? colors.primary : colors.thumb}
      style={[styles.slider, disabled && styles.disabled]}
    />
  );
  if (Platform.OS === 'web') return slider;

  // The native slider reports no release after a screen reader adjusts it, so nothing would commit.
  return (
    <View
      {...accessibilityProps}
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (!disabled)
          commitLevel(level + (nativeEvent.actionName === 'increment' ? LARGE_STEP : -LARGE_STEP));
      }}
    >
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { width: '100%', height: MIN_TOUCH_SIZE, flexGrow: 0 },
  disabled: { opacity: opacities.disabled },
  browserThumb: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)' },
});
