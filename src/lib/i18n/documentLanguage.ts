/** Native screen readers use the system's language, so only the browser version sets one. */
export function setDocumentLanguage(_language: string): void {}
