import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FocusGuideProps} from '../../../src/native/tv/TvDependencies';
import {registerFocusGuide} from './spatialNavigation';

/** Stands in for `TVFocusGuideView`. */
export function PreviewFocusGuide({
  autoFocus = false,
  trapFocusUp = false,
  trapFocusDown = false,
  trapFocusLeft = false,
  trapFocusRight = false,
  ...viewProps
}: FocusGuideProps): ReactElement {
  const viewRef = useRef<View>(null);
  useEffect(
    () =>
      registerFocusGuide(viewRef.current as unknown as HTMLElement, {
        autoFocus,
        trappedKeys: {
          ArrowUp: trapFocusUp,
          ArrowDown: trapFocusDown,
          ArrowLeft: trapFocusLeft,
          ArrowRight: trapFocusRight,
        },
      }),
    [autoFocus, trapFocusUp, trapFocusDown, trapFocusLeft, trapFocusRight],
  );
  return <View {...viewProps} ref={viewRef} />;
}
