import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { z } from 'zod';

import { callEndpoint } from '@/lib/api/client';
import { getServerUrl } from '@/lib/api/serverUrl';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { startSession } from '@/stores/session';
import { ROLES } from '@watthall/core/accounts/roles';
import { sessionSchema } from '@watthall/core/accounts/schemas';

const createSessionEndpoint = {
  method: 'post',
  path: '/dev/sessions',
  access: 'public',
  body: z.object({ role: z.enum([...ROLES, 'new']) }),
  response: sessionSchema,
} as const;

const TEST_LOGINS = [
  { role: 'admin', label: 'Admin' },
  { role: 'operator', label: 'Operator' },
  { role: 'viewer', label: 'Viewer' },
  { role: 'new', label: 'New account' },
] as const;

async function signInWithRole(role: (typeof TEST_LOGINS)[number]['role']): Promise<void> {
  const { token } = await callEndpoint(createSessionEndpoint, { body: { role } });
  await startSession(token);
}

/** The sign-in stand-in: requests a real session of a demo user from the development server. */
export function RoleSignIn() {
  const signIn = useMutation({ mutationFn: signInWithRole });
  return (
    <Card title="Development sign-in" subtitle="Open the demo organisation with a role.">
      <Columns>
        {TEST_LOGINS.map(({ role, label }) => (
          <Button
            key={role}
            label={label}
            loading={signIn.isPending && signIn.variables === role}
            onPress={() => signIn.mutate(role)}
          />
        ))}
      </Columns>
      <Button
        variant="text"
        label="Read mail and steer the simulation"
        onPress={() => Linking.openURL(`${getServerUrl()}/dev`)}
      />
    </Card>
  );
}
