import { showFailureToast } from '@/features/commands/services/commandToasts';
import { showToast } from '@/lib/toast';

jest.mock('@/lib/toast');

test('the toast of a group command counts the members that did not respond', () => {
  showFailureToast('Office', ['noResponse', 'confirmed', 'noResponse']);
  expect(showToast).toHaveBeenCalledWith(
    '2 devices did not respond',
    'danger',
    'Office: 1 of 3 confirmed',
  );
});
