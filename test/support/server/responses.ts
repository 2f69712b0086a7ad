/** Resolves an error response to `{status, code, message, fields, details}`. */
export async function readError(pendingResponse) {
  const response = await pendingResponse;
  const body = await response.json();
  return { status: response.status, ...body.error };
}

export function findSignInCode(mailCatcher, email) {
  return mailCatcher.mails.findLast((mail) => mail.to === email).text.match(/\d{8}/)[0];
}
