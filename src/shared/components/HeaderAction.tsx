import { useLayout } from '@/shared/hooks/useLayout';

import { Button } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';

/** A button for a page header, which shows only its icon on narrow screens. */
export function HeaderAction({ variant = 'primary', ...props }: IconButtonProps) {
  const { isWide } = useLayout();
  return isWide ? (
    <Button {...props} variant={variant} />
  ) : (
    <IconButton {...props} variant={variant} />
  );
}
