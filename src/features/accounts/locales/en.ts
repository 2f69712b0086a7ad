export const accountsEn = {
  signIn: {
    tagline: 'Run your buildings’ lights and motors, and report on their energy and air.',
    explanation:
      'We e-mail you a code to sign in with. If you are new, this also creates your account.',
    action: 'Sign in',
    timedOut: 'Signed out for security',
    inProgress: 'Signing in',
    failed: 'Not signed in',
    invalidLink: 'This sign-in has expired or was started somewhere else.',
    startAgain: 'Start again',
  },
  invitations: {
    title: 'You are invited',
    subtitle: 'Join your team as {{email}}. You can belong to one organisation.',
    role: 'Role: {{role}}',
    join: 'Join',
    joinNamed: 'Join {{organizationName}}',
    createInstead: 'Set up a new organisation',
  },
  onboarding: {
    title: 'Set up your organisation',
    subtitle: 'Joining a team instead? Ask its admin to invite {{email}}.',
    membershipEnded: 'You are no longer a member of your previous team.',
    organizationName: 'Organisation name',
    firstLocation: 'Your first location',
    create: 'Create organisation',
  },
  problems: { alreadyInOrganization: 'You already belong to an organisation.' },
} as const;
