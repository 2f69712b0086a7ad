import type { Role } from '@watthall/core/accounts/roles';
import type { Language } from '@watthall/core/accounts/schemas';

import type { Mail } from '../../lib/mailer';

interface InvitationMailInput {
  email: string;
  role: Role;
  organizationName: string;
  publicUrl: string;
}

const ROLE_NAMES: Record<Language, Record<Role, string>> = {
  en: { admin: 'an administrator', operator: 'an operator', viewer: 'a viewer' },
  de: { admin: 'Admin', operator: 'Bediener', viewer: 'Betrachter' },
};

export function composeInvitationMail(
  { email, role, organizationName, publicUrl }: InvitationMailInput,
  language: Language,
): Mail {
  const roleName = ROLE_NAMES[language][role];
  const contentByLanguage = {
    en: {
      subject: `Join ${organizationName} on Watthall`,
      text: `You are invited to join ${organizationName} on Watthall as ${roleName}.\n\nTo accept, sign in with this e-mail address in the Watthall app or at ${publicUrl}\n`,
    },
    de: {
      subject: `${organizationName} lädt Sie zu Watthall ein`,
      text: `Sie sind eingeladen, dem Team von ${organizationName} in Watthall als ${roleName} beizutreten.\n\nMelden Sie sich dazu mit dieser E-Mail-Adresse in der Watthall-App oder hier an: ${publicUrl}\n`,
    },
  };
  return { to: email, ...contentByLanguage[language] };
}
