import {PressRelay} from '../../src/native/device/phone/PressRelay';

const RUN_URL = 'afterstay://runs/1';

it('passes a press to the subscriber', () => {
  const relay = new PressRelay();
  const listener = jest.fn();
  relay.subscribe(listener);

  relay.emitPress(RUN_URL);

  expect(listener.mock.calls).toEqual([[RUN_URL]]);
});

it('holds a press until the app subscribes', () => {
  const relay = new PressRelay();
  const listener = jest.fn();
  relay.subscribe(jest.fn())();
  relay.emitPress(RUN_URL);

  relay.subscribe(listener);

  expect(listener.mock.calls).toEqual([[RUN_URL]]);
});

it('does not repeat a held press for a later subscriber', () => {
  const relay = new PressRelay();
  const laterListener = jest.fn();
  relay.emitPress(RUN_URL);
  relay.subscribe(jest.fn());

  relay.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});
