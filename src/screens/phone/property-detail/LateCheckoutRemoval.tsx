import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getApiError} from '../../../api/apiErrors';
import {removeLateCheckout, type Reservation} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {useCommand} from '../../../hooks/phone/useCommand';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {useToast} from '../../../hooks/phone/usePhoneRuntime';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';

interface LateCheckoutRemovalProps {
  stay: Reservation;
  onRemoved(): void;
  onCancel(): void;
}

/** The confirmation step of `LateCheckoutSheet`. */
export function LateCheckoutRemoval({
  stay,
  onRemoved,
  onCancel,
}: LateCheckoutRemovalProps): ReactElement {
  const {t} = useTranslation('host');
  const styles = useStyles(createStyles);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const remove = useCommand(async client => {
    await removeLateCheckout({client, path: {id: stay.id}});
    showToast(t('lateCheckout.removed'));
    onRemoved();
  });

  return (
    <>
      <AppText tone="neutral" style={styles.message}>
        {t('lateCheckout.removeMessage')}
      </AppText>
      {remove.isError && (
        <Banner
          tone="error"
          message={
            getApiError(remove.error)?.code === 'wouldEndCurrentStay'
              ? t('lateCheckout.cannotRemove')
              : getErrorMessage(remove.error)
          }
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('lateCheckout.removeConfirm')}
          variant="danger"
          isLoading={remove.isPending}
          onPress={() => remove.mutate()}
        />
        <Button
          label={t('actions.cancel')}
          variant="secondary"
          isDisabled={remove.isPending}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    message: {paddingHorizontal: spacing.xs},
    buttons: {gap: spacing.sm},
  });
