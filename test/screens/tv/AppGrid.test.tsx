import {fireEvent, screen} from '@testing-library/react-native';
import {Pressable, type PressableProps} from 'react-native';
import {
  createAppViews,
  createGuestHomeState,
  createStayView,
} from '../../../dev/fakes/tv/tvViewFactories';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {advanceTime, getButton, pressControl, renderTvApp} from './renderTvApp';

/** Renders Guest Home with 40 apps, and records each later render of a tile. */
async function renderRecordedGrid() {
  const apps = createAppViews(40);
  const renderedLabels = new Set<string>();
  function RecordingPressable(props: PressableProps) {
    renderedLabels.add(props['aria-label'] ?? '');
    return <Pressable {...props} />;
  }
  const tv = await renderTvApp(createGuestHomeState({apps}), {
    Pressable: RecordingPressable,
  });
  fireEvent(getButton('Netflix'), 'focus');
  renderedLabels.clear();
  return {
    ...tv,
    listRenderedTiles: () =>
      apps.map(app => app.label).filter(label => renderedLabels.has(label)),
  };
}

it('renders only the two affected tiles when the focus moves', async () => {
  const {listRenderedTiles} = await renderRecordedGrid();

  fireEvent(getButton('Netflix'), 'blur');
  fireEvent(getButton('YouTube'), 'focus');

  expect(listRenderedTiles()).toEqual(['Netflix', 'YouTube']);
});

it('renders no tile on the minute tick', async () => {
  const {listRenderedTiles} = await renderRecordedGrid();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/14 h 19 min left/)).toBeOnTheScreen();
  expect(listRenderedTiles()).toEqual([]);
});

it('renders no tile when the stay is extended', async () => {
  const {listRenderedTiles, setState} = await renderRecordedGrid();

  await setState({
    stay: createStayView({checkoutAtMs: Date.parse('2027-01-11T11:00:00Z')}),
  });

  expect(screen.getByText(/^Checkout Mon 11:00/)).toBeOnTheScreen();
  expect(listRenderedTiles()).toEqual([]);
});

it('renders no tile when a dialog opens', async () => {
  const {listRenderedTiles} = await renderRecordedGrid();

  await pressControl('Check out');

  expect(listRenderedTiles()).toEqual([]);
});
