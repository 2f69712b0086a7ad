interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Hardware keyboard handlers for browsers; iOS and Android ignore these props. */
export function getKeyboardProps(
  handlersByKey: Partial<Record<string, () => void>>,
  onKeyRelease?: () => void,
) {
  return {
    onKeyDown: (event: KeyEvent) => {
      const handler = handlersByKey[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
    onKeyUp: (event: KeyEvent) => {
      if (handlersByKey[event.key]) onKeyRelease?.();
    },
  };
}
