import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DialogCard} from '../../../components/tv/DialogCard';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useCenteredScroll} from '../../../hooks/tv/useCenteredScroll';

const LINE_HEIGHT_DP = 26;
const PAGE_HEIGHT_DP = 10 * LINE_HEIGHT_DP;

interface HostNoteDialogProps {
  note: string;
  onClose(): void;
}

/** A remote cannot scroll plain text, so a note with many lines gets a button that turns its pages. */
export function HostNoteDialog({
  note,
  onClose,
}: HostNoteDialogProps): ReactElement {
  const {t} = useTranslation('tv');
  const [pageCount, setPageCount] = useState(1);
  const [pageIndex, setPageIndex] = useState(0);
  const {scrollViewRef, scrollToIndex} = useCenteredScroll(
    'y',
    PAGE_HEIGHT_DP,
    0,
  );
  const isLastPage = pageIndex >= pageCount - 1;

  useEffect(() => scrollToIndex(pageIndex), [pageIndex, scrollToIndex]);

  return (
    <TvModal onRequestClose={onClose}>
      <DialogCard
        icon="message-text-outline"
        title={t('note.title')}
        style={styles.card}
        actions={
          <>
            <TvButton label={t('close')} hasPreferredFocus onPress={onClose} />
            {pageCount > 1 && (
              <TvButton
                icon={isLastPage ? 'chevron-double-up' : 'chevron-down'}
                label={t(isLastPage ? 'note.firstPage' : 'note.nextPage')}
                onPress={() => setPageIndex(isLastPage ? 0 : pageIndex + 1)}
              />
            )}
          </>
        }>
        <ScrollView
          ref={scrollViewRef}
          scrollEnabled={false}
          showsVerticalScrollIndicator={false}
          style={styles.page}
          onContentSizeChange={(_width, height) =>
            setPageCount(Math.ceil(Math.floor(height) / PAGE_HEIGHT_DP))
          }>
          <AppText size="subtitle" style={styles.note}>
            {note}
          </AppText>
        </ScrollView>
      </DialogCard>
    </TvModal>
  );
}

const styles = StyleSheet.create({
  card: {width: 680},
  page: {maxHeight: PAGE_HEIGHT_DP},
  note: {lineHeight: LINE_HEIGHT_DP},
});
