import { useWindowDimensions } from 'react-native';

import { Button } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';

const LABEL_MIN_WINDOW_WIDTH = 720;

/** A button for a page header, which shows only its icon on narrow screens. */
export function HeaderAction({ variant = 'primary', ...props }: IconButtonProps) {
  const { width, fontScale } = useWindowDimensions();
  return width >= LABEL_MIN_WINDOW_WIDTH * fontScale ? (
    <Button {...props} variant={variant} />
  ) : (
    <IconButton {...props} variant={variant} />
  );
}
