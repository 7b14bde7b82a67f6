import { createFakePush as createTestPush } from '../../test/fakes/fakePush';
import { createFakePush, emitTestNotification } from './fakePush';

describe('createFakePush', () => {
  it('adds test messages to the real ones', () => {
    const realPush = createTestPush();
    const listener = jest.fn();
    createFakePush(realPush).onMessage(listener);

    realPush.emitMessage({ type: 'connected' });
    emitTestNotification();

    expect(listener.mock.calls).toMatchObject([[{ type: 'connected' }], [{ type: 'notification' }]]);
  });

  it('delivers nothing after unsubscribing', () => {
    const realPush = createTestPush();
    const listener = jest.fn();
    const unsubscribe = createFakePush(realPush).onMessage(listener);

    unsubscribe();
    realPush.emitMessage({ type: 'connected' });
    emitTestNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
