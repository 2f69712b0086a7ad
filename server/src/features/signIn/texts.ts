import type { Language } from '@watthall/core/accounts/schemas';

const en = {
  mailSubject: 'Your Watthall sign-in code',
  formatMailText: (code: string) =>
    `Your Watthall sign-in code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, you can ignore this mail.\n`,
  title: 'Sign in to Watthall',
  emailIntro: 'Enter your work e-mail address and we will send you a code.',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your mail',
  formatCodeIntro: (email: string) =>
    `We sent an 8-digit code to ${email}. It works for 10 minutes.`,
  codeLabel: 'Code',
  signIn: 'Sign in',
  startOver: 'Use another address or get a new code',
  problems: {
    invalidLink: 'This sign-in link is not valid. Open Watthall and sign in from there.',
    invalidEmail: 'Enter an e-mail address, such as name@example.com.',
    wrongCode: 'That code is wrong or has expired. Check the newest mail, or get a new code.',
    tooManyCodes: 'This address has had five codes in the last hour. Try again later.',
    mailUnavailable: 'The mail could not be sent. Try again in a few minutes.',
  },
};

const de: typeof en = {
  mailSubject: 'Ihr Anmeldecode für Watthall',
  formatMailText: (code) =>
    `Ihr Anmeldecode für Watthall lautet ${code}\n\nEr ist 10 Minuten gültig und lässt sich nur einmal verwenden. Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.\n`,
  title: 'Bei Watthall anmelden',
  emailIntro: 'Geben Sie Ihre geschäftliche E-Mail-Adresse ein. Wir senden Ihnen einen Code.',
  emailLabel: 'E-Mail-Adresse',
  sendCode: 'Code senden',
  codeTitle: 'Prüfen Sie Ihr Postfach',
  formatCodeIntro: (email) =>
    `Wir haben einen 8-stelligen Code an ${email} gesendet. Er gilt 10 Minuten.`,
  codeLabel: 'Code',
  signIn: 'Anmelden',
  startOver: 'Andere Adresse verwenden oder neuen Code anfordern',
  problems: {
    invalidLink:
      'Dieser Anmeldelink ist ungültig. Öffnen Sie Watthall und melden Sie sich dort an.',
    invalidEmail: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
    wrongCode:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie die neueste E-Mail oder fordern Sie einen neuen Code an.',
    tooManyCodes:
      'An diese Adresse wurden in der letzten Stunde schon fünf Codes gesendet. Versuchen Sie es später erneut.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Versuchen Sie es in einigen Minuten erneut.',
  },
};

export type SignInProblem = keyof typeof en.problems;

export const SIGN_IN_TEXTS: Record<Language, typeof en> = { en, de };
