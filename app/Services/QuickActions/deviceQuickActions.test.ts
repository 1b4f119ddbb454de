import { addListener } from 'expo-quick-actions';
import { createDeviceQuickActions } from './deviceQuickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'action_new_task', title: 'New task', params: { url: 'sheaf://quick-add' } },
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

it('delivers the action that launched the app once', () => {
  const quickActions = createDeviceQuickActions();
  const listener = jest.fn();

  quickActions.subscribeToPresses(listener);
  quickActions.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['sheaf://quick-add']]);
});

it('delivers an action that is pressed while the app runs', () => {
  const listener = jest.fn();
  createDeviceQuickActions().subscribeToPresses(listener);
  const [emitAction] = jest.mocked(addListener).mock.lastCall;

  emitAction({
    id: 'action_check_in',
    title: 'Check in a habit',
    params: { url: 'sheaf://habits' },
  });

  expect(listener).toHaveBeenLastCalledWith('sheaf://habits');
});
