import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {DialogCard} from '../../../components/tv/DialogCard';
import {OptionRow} from '../../../components/tv/OptionRow';
import {TvButton} from '../../../components/tv/TvButton';
import {TvModal} from '../../../components/tv/TvModal';
import {useTvRuntime, useTvState} from '../../../hooks/tv/TvContext';
import {useCommand} from '../../../hooks/tv/useCommand';
import {useTvTime} from '../../../hooks/tv/useTvTime';
import type {WatchingChoice} from '../../../stores/TvViewState';

const CHOICE_ICONS: Record<WatchingChoice['kind'], IconName> = {
  stillStaying: 'bed',
  checkingIn: 'bag-suitcase',
  justWatching: 'television-play',
};

/** Each choice says when its sign-ins are cleared (rule 19). */
export function StartWatchingDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation('tv');
  const runtime = useTvRuntime();
  const runCommand = useCommand();
  const choices = useTvState(state => state.watchingChoices);
  const {nowMs, formatDayAndTime} = useTvTime();
  return (
    <TvModal onRequestClose={onClose}>
      <DialogCard
        icon="play"
        title={t('watching.title')}
        style={styles.card}
        actions={
          <TvButton label={t('cancel')} hasPreferredFocus onPress={onClose} />
        }>
        {choices.map(({kind, endsAtMs}) => (
          <OptionRow
            key={kind}
            icon={CHOICE_ICONS[kind]}
            label={t(`watching.${kind}.label`)}
            description={t(`watching.${kind}.description`, {
              time: formatDayAndTime(endsAtMs, nowMs),
            })}
            onPress={() =>
              runCommand(() => runtime.startWatching(kind).finally(onClose))
            }
          />
        ))}
      </DialogCard>
    </TvModal>
  );
}

const styles = StyleSheet.create({card: {width: 620}});
