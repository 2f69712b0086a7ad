import type { Translation } from '@/lib/i18n/translation';

import type { teamEn } from './en';

export const teamDe: Translation<typeof teamEn> = {
  personCount_one: '{{count}} Person',
  personCount_other: '{{count}} Personen',
  inviteHint: 'Laden Sie alle ein, die Ihre Gebäude betreiben oder darüber berichten.',
  editHint: 'Wählen Sie eine Person, um ihre Rolle zu ändern oder sie zu entfernen.',
  you: 'Sie',
  invited: 'Eingeladen',
  role: 'Rolle',
  status: { active: 'Mitglied des Teams', invited: 'Eingeladen, aber noch nicht beigetreten' },
  permissions: {
    viewer: 'Sieht alle Standorte, ruft Berichte ab und exportiert sie. Kann nichts ändern.',
    operator:
      'Schaltet Geräte und bearbeitet Zeitpläne, Regeln, Berichte und Standorteinstellungen.',
    admin:
      'Darf alles, was Bediener dürfen, legt Standorte und Hardware an und verwaltet das Team.',
  },
  ownRoleWarning:
    'Sie verwalten das Team dann nicht mehr. Nur ein anderer Admin kann das rückgängig machen.',
  invite: {
    action: 'Einladen',
    title: 'Person einladen',
    email: 'E-Mail-Adresse',
    emailHint: 'Die Person tritt bei, indem sie sich mit dieser Adresse anmeldet.',
    send: 'Einladung senden',
    resend: 'Erneut senden',
    sent: 'Einladung an {{email}} gesendet',
  },
  removal: {
    active: {
      action: 'Aus dem Team entfernen',
      question: 'Diese Person entfernen?',
      consequence:
        '{{email}} verliert sofort den Zugriff. Sie können die Person später erneut einladen.',
      confirm: 'Entfernen',
      done: '{{email}} wurde entfernt',
    },
    invited: {
      action: 'Einladung zurückziehen',
      question: 'Diese Einladung zurückziehen?',
      consequence: '{{email}} kann dann nicht mehr beitreten.',
      confirm: 'Zurückziehen',
      done: 'Einladung zurückgezogen',
    },
    currentUser: {
      action: 'Team verlassen',
      question: 'Das Team verlassen?',
      consequence:
        'Sie verlieren sofort den Zugriff und brauchen für die Rückkehr eine neue Einladung.',
      confirm: 'Verlassen',
      done: 'Sie haben das Team verlassen',
    },
  },
  problems: {
    alreadyMember: 'Diese Person ist bereits im Team oder eingeladen.',
    lastAdmin:
      'Ihre Organisation braucht mindestens einen Admin. Machen Sie zuerst ein anderes Mitglied zum Admin.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Versuchen Sie es in einigen Minuten erneut.',
  },
};
