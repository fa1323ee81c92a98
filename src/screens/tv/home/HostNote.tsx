import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Focusable} from '../../../components/tv/Focusable';
import {getFocusColors} from '../../../components/tv/focusColors';
import type {Theme} from '../../../themes/Theme';
import {useStyles, useTheme} from '../../../themes/ThemeContext';
import {HostNoteDialog} from './HostNoteDialog';

/** The beginning of the host's note. Select opens all of it. */
export function HostNote({note}: {note: string}): ReactElement {
  const {t} = useTranslation('tv');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Focusable
        label={t('note.title')}
        focusScale={1.03}
        style={styles.button}
        onPress={() => setIsOpen(true)}>
        {isFocused => {
          const {fill, text} = getFocusColors(theme, isFocused);
          return (
            <View style={[styles.preview, {backgroundColor: fill}]}>
              <Icon name="message-text-outline" size={18} color={text} />
              <AppText numberOfLines={1} style={[styles.text, {color: text}]}>
                {note.replace(/\s+/g, ' ')}
              </AppText>
              <Icon name="chevron-right" size={18} color={text} />
            </View>
          );
        }}
      </Focusable>
      {isOpen && (
        <HostNoteDialog note={note} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const createStyles = ({radii, spacing}: Theme) =>
  StyleSheet.create({
    button: {alignSelf: 'flex-start', maxWidth: '100%'},
    preview: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      height: 36,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      borderRadius: radii.full,
    },
    text: {flexShrink: 1},
  });
