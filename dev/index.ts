import { getServerUrl } from '@/lib/api/serverUrl';
import { start } from '@/start';

import { RoleSignIn } from './client/RoleSignIn';

start({ serverUrl: getServerUrl(), ExtraSignInMethods: RoleSignIn });
