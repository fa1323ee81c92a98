import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useErrorMessage} from '../../hooks/phone/useErrorMessage';
import type {Theme} from '../../themes/Theme';
import {useStyles} from '../../themes/ThemeContext';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconBadge} from '../IconBadge';
import {Banner} from './Banner';
import {Button} from './Button';
import {Overlay} from './Overlay';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog shows a spinner until it settles, then closes, or stays open with the error. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

/** Asks before an action. It is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const action = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  const closeUnlessPending = (): void => {
    if (!action.isPending) {
      onClose();
    }
  };

  return (
    <Overlay label={title} position="center" onClose={closeUnlessPending}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <IconBadge
              name={icon}
              tone={isDestructive ? 'error' : 'accent'}
              size={56}
            />
            <AppText
              accessibilityRole="header"
              size="title"
              weight="bold"
              isCentered
              style={styles.text}>
              {title}
            </AppText>
            <AppText tone="neutral" isCentered style={styles.text}>
              {message}
            </AppText>
          </View>
          {action.isError && (
            <Banner tone="error" message={getErrorMessage(action.error)} />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={action.isPending}
            onPress={() => action.mutate()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            isDisabled={action.isPending}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      width: '90%',
      maxWidth: 380,
      marginVertical: spacing.xl,
      backgroundColor: colors.surface.overlay,
      borderColor: colors.ui.border,
      borderWidth: 1,
      borderRadius: spacing.xl,
    },
    content: {gap: spacing.sm, padding: spacing.xl},
    texts: {alignItems: 'center', gap: spacing.md, marginBottom: spacing.md},
    text: {alignSelf: 'stretch'},
  });
