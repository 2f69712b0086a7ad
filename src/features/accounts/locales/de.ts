import type { Translation } from '@/lib/i18n/translation';

import type { accountsEn } from './en';

export const accountsDe: Translation<typeof accountsEn> = {
  signIn: {
    tagline:
      'Steuern Sie Licht und Motoren Ihrer Gebäude und erstellen Sie Berichte zu Energie und Raumluft.',
    explanation:
      'Sie melden sich mit einem Code an, den wir an Ihre E-Mail-Adresse senden. Wenn Sie neu sind, wird dabei Ihr Konto angelegt.',
    action: 'Anmelden',
    timedOut: 'Aus Sicherheitsgründen abgemeldet',
    inProgress: 'Anmeldung läuft',
    failed: 'Anmeldung fehlgeschlagen',
    invalidLink: 'Diese Anmeldung ist abgelaufen oder wurde woanders begonnen.',
    startAgain: 'Neu beginnen',
  },
  invitations: {
    title: 'Sie sind eingeladen',
    subtitle:
      'Treten Sie Ihrem Team als {{email}} bei. Sie können nur einer Organisation angehören.',
    role: 'Rolle: {{role}}',
    join: 'Beitreten',
    joinNamed: '{{organizationName}} beitreten',
    createInstead: 'Neue Organisation einrichten',
  },
  onboarding: {
    title: 'Organisation einrichten',
    subtitle: 'Sie möchten einem Team beitreten? Bitten Sie dessen Admin, {{email}} einzuladen.',
    membershipEnded: 'Sie gehören Ihrem bisherigen Team nicht mehr an.',
    organizationName: 'Name der Organisation',
    firstLocation: 'Ihr erster Standort',
    create: 'Organisation anlegen',
  },
  problems: { alreadyInOrganization: 'Sie gehören bereits einer Organisation an.' },
};
