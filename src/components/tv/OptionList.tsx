import {useRef, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTvInput} from '../../hooks/tv/TvContext';
import {useCenteredScroll} from '../../hooks/tv/useCenteredScroll';
import {
  OPTION_ROW_HEIGHT_DP,
  OptionRow,
  type OptionRowProps,
} from './OptionRow';

const ROW_GAP_DP = 8;
const LEADING_ROW_COUNT = 3;
/** Padding for the focused row's scale, which a ScrollView would clip. */
const FOCUS_PADDING_DP = 8;

interface OptionListProps {
  options: (Omit<OptionRowProps, 'description' | 'onFocus'> & {
    id: string | number;
  })[];
  /** The row that is scrolled into view first. */
  initialIndex: number;
  /** Keeps Up and Down from leaving the list for a column beside it. */
  trapsFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A scrolling column of single-line rows that keeps the focused row in its middle. */
export function OptionList({
  options,
  initialIndex,
  trapsFocus,
  style,
}: OptionListProps): ReactElement {
  const {FocusGuide} = useTvInput();
  const {scrollViewRef, scrollToIndex} = useCenteredScroll(
    'y',
    OPTION_ROW_HEIGHT_DP + ROW_GAP_DP,
    LEADING_ROW_COUNT,
  );
  const centeredIndexRef = useRef(initialIndex);

  return (
    <FocusGuide
      trapFocusUp={trapsFocus}
      trapFocusDown={trapsFocus}
      style={[styles.list, style]}>
      <ScrollView
        ref={scrollViewRef}
        scrollEnabled={false}
        scrollsChildToFocus={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollToIndex(centeredIndexRef.current, false)
        }>
        {options.map(({id, ...option}, index) => (
          <OptionRow
            key={id}
            {...option}
            onFocus={() => {
              const isAdjacent =
                Math.abs(index - centeredIndexRef.current) === 1;
              centeredIndexRef.current = index;
              scrollToIndex(index, isAdjacent);
            }}
          />
        ))}
      </ScrollView>
    </FocusGuide>
  );
}

const styles = StyleSheet.create({
  list: {margin: -FOCUS_PADDING_DP},
  content: {gap: ROW_GAP_DP, padding: FOCUS_PADDING_DP},
});
