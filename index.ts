import { getServerUrl } from '@/lib/api/serverUrl';
import { start } from '@/start';

start({ serverUrl: getServerUrl() });
