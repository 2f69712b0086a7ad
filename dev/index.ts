import { getServerUrl } from '@/lib/api/serverUrl';
import { start } from '@/start';

import { createLocalAlertChannel } from './client/localAlertChannel';
import { RoleSignIn } from './client/RoleSignIn';

start({
  serverUrl: getServerUrl(),
  ExtraSignInMethods: RoleSignIn,
  alertChannel: createLocalAlertChannel(),
});
