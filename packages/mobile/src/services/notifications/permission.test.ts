import { createFakeDependencies } from '../../../testing/createFakeDependencies';
import { requestPermissionOnce } from './permission';

test('shows the system prompt only the first time', async () => {
  const { notifications } = createFakeDependencies();

  await requestPermissionOnce(notifications);
  await requestPermissionOnce(notifications);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
