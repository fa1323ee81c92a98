import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Pressable, View} from 'react-native';
import {FakeCrashReporter} from '../../../dev/fakes/FakeCrashReporter';
import {FakeRemoteControl} from '../../../dev/fakes/tv/FakeRemoteControl';
import {FakeTvRuntime} from '../../../dev/fakes/tv/FakeTvRuntime';
import {VIEW_NOW_MS} from '../../../dev/fakes/tv/tvViewFactories';
import type {RemoteKeyEvent} from '../../../src/native/tv/RemoteControl';
import type {TvInputDependencies} from '../../../src/native/tv/TvDependencies';
import type {TvViewState} from '../../../src/stores/TvViewState';
import {TvApp} from '../../../src/TvApp';

beforeEach(() => {
  jest.useFakeTimers({now: VIEW_NOW_MS});
});

export async function renderTvApp(
  state: TvViewState,
  input: Partial<TvInputDependencies> = {},
) {
  const runtime = new FakeTvRuntime(state);
  const remoteControl = new FakeRemoteControl();
  render(
    <TvApp
      runtime={runtime}
      input={{remoteControl, FocusGuide: View, Pressable, ...input}}
      crashReporter={new FakeCrashReporter()}
    />,
  );
  await advanceTime(0);

  async function releaseKey(key: RemoteKeyEvent['key']) {
    let isConsumed = false;
    await act(async () => {
      remoteControl.emitKey({key, action: 'up'});
      isConsumed = key === 'back' && remoteControl.runBackHandlers();
    });
    return isConsumed;
  }

  return {
    runtime,
    setState: (changes: Partial<TvViewState>) =>
      act(async () => runtime.store.setState(changes)),
    async holdKeys(keys: RemoteKeyEvent['key'][], durationMs: number) {
      keys.forEach(key => remoteControl.emitKey({key, action: 'down'}));
      await advanceTime(durationMs);
      for (const key of keys) {
        await releaseKey(key);
      }
    },
    /** Resolves to false when Android would leave the app. */
    pressBack() {
      remoteControl.emitKey({key: 'back', action: 'down'});
      return releaseKey('back');
    },
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string) {
  return screen.getByRole('button', {name});
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', {name});
}

export async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

export async function pressBackInDialog() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime(0);
}

/** The labels of the controls that request the focus, in the open dialog or else on the screen. */
export function listPreferredFocusLabels() {
  const container = screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root;
  return container
    .findAll(
      node => typeof node.type === 'string' && node.props.hasTVPreferredFocus,
    )
    .map(node => node.props.accessibilityLabel);
}
