export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type ConfirmationHandler = (request: ConfirmationRequest) => Promise<boolean>;

/** The root and each open sheet register one, since nothing can cover a native modal on iOS. */
const handlers: ConfirmationHandler[] = [];

export function registerConfirmationHandler(handler: ConfirmationHandler): () => void {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}

/** Shows a dialog above everything else, and resolves to whether the user confirmed. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const handler = handlers.at(-1);
  if (!handler) throw new Error('requestConfirmation requires a mounted ConfirmationHost');
  return handler(request);
}
