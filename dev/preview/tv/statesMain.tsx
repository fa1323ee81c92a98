// The TV's screens on a fake runtime. A Playwright test supplies the view state.
import {createRoot} from 'react-dom/client';
import type {LaunchableApp} from '../../../src/native/tv/AppLauncher';
import type {TvViewState} from '../../../src/stores/TvViewState';
import {TvApp} from '../../../src/TvApp';
import {FakeTvRuntime} from '../../fakes/tv/FakeTvRuntime';
import {BANNER_FONT, drawBanner} from './drawBanner';
import {KeyboardRemoteControl} from './KeyboardRemoteControl';
import {PreviewFocusGuide} from './PreviewFocusGuide';
import {PreviewPressable} from './PreviewPressable';
import {restoreFocusAfterModals} from './restoreFocusAfterModals';

declare global {
  interface Window {
    fakeTvRuntime: FakeTvRuntime;
    renderTvState(state: TvViewState, hasBanners: boolean): Promise<void>;
  }
}

function addBanner<App extends LaunchableApp>(app: App): App {
  return {...app, bannerUri: drawBanner(app.label)};
}

function addBanners({apps, clearPass, ...state}: TvViewState): TvViewState {
  return {
    ...state,
    apps: apps.map(addBanner),
    clearPass: clearPass && {...clearPass, apps: clearPass.apps.map(addBanner)},
  };
}

window.renderTvState = async (state, hasBanners) => {
  await document.fonts.load(BANNER_FONT);
  window.fakeTvRuntime = new FakeTvRuntime(
    hasBanners ? addBanners(state) : state,
  );
  const root = document.getElementById('root') as HTMLElement;
  restoreFocusAfterModals(root);
  createRoot(root).render(
    <TvApp
      runtime={window.fakeTvRuntime}
      input={{
        remoteControl: new KeyboardRemoteControl(),
        FocusGuide: PreviewFocusGuide,
        Pressable: PreviewPressable,
      }}
      crashReporter={{reportError: error => console.error(error)}}
    />,
  );
};
