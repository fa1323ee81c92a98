import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {Pressable, type PressableProps, type View} from 'react-native';

/** Adds `hasTVPreferredFocus`, which react-native-web ignores. */
export function PreviewPressable({
  ref,
  ...props
}: PressableProps & {ref?: Ref<View>}): ReactElement {
  const viewRef = useRef<View>(null);
  const {hasTVPreferredFocus} = props;
  useImperativeHandle(ref, () => viewRef.current as View);
  useEffect(() => {
    if (hasTVPreferredFocus) {
      (viewRef.current as unknown as HTMLElement).focus({preventScroll: true});
    }
  }, [hasTVPreferredFocus]);
  return <Pressable {...props} ref={viewRef} />;
}
