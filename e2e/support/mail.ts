/** The mails that the server has sent to `email`, oldest first. */
export function listMails(server, email) {
  return server.mailCatcher.mails.filter((mail) => mail.to === email);
}
