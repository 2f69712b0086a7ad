import { enqueueRequest } from '@/features/commands/services/requestQueue';

function waitForever() {
  return new Promise(() => {});
}

it('sends the requests for one device one after the other', async () => {
  const events = [];
  const sendSlowRequest = () =>
    new Promise((resolve) => setTimeout(resolve)).then(() => events.push('first answered'));
  await Promise.all([
    enqueueRequest(['hall', 'lobby'], sendSlowRequest),
    enqueueRequest(['lobby'], async () => events.push('second sent')),
  ]);
  expect(events).toEqual(['first answered', 'second sent']);
});

it('does not wait for the request of another device', async () => {
  void enqueueRequest(['garage'], waitForever);
  await expect(enqueueRequest(['lobby'], async () => 'sent')).resolves.toBe('sent');
});

it('drops a request that was queued behind a failed one', async () => {
  const sendRequest = jest.fn();
  await Promise.allSettled([
    enqueueRequest(['lobby'], () => Promise.reject(new Error('Timeout'))),
    enqueueRequest(['lobby'], sendRequest),
  ]);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('sends a new request after a failure', async () => {
  await Promise.allSettled([enqueueRequest(['lobby'], () => Promise.reject(new Error('Timeout')))]);
  await expect(enqueueRequest(['lobby'], async () => 'sent')).resolves.toBe('sent');
});
