import {useQueryClient} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  deletePropertyPhoto,
  type GuestScreen,
  type GuestScreenPhoto,
} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {Banner} from '../../../components/phone/Banner';
import {Button} from '../../../components/phone/Button';
import {ConfirmDialog} from '../../../components/phone/ConfirmDialog';
import {IconButton} from '../../../components/phone/IconButton';
import {useApiClient, useToast} from '../../../hooks/phone/usePhoneRuntime';
import {queryKeys} from '../../../services/phone/QueryKeys';
import type {Theme} from '../../../themes/Theme';
import {useStyles} from '../../../themes/ThemeContext';
import {usePhotoUpload} from './usePhotoUpload';

interface PhotoCardProps {
  propertyId: string;
  photo: GuestScreenPhoto | null;
}

/** The photo is saved at once, apart from the form around it. */
export function PhotoCard({propertyId, photo}: PhotoCardProps): ReactElement {
  const {t} = useTranslation('setup');
  const styles = useStyles(createStyles);
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);

  function showResult(guestScreen: GuestScreen): void {
    queryClient.setQueryData(queryKeys.guestScreen(propertyId), guestScreen);
    showToast(t(guestScreen.photo ? 'photo.saved' : 'photo.removed'));
  }
  const upload = usePhotoUpload(propertyId, showResult);

  return (
    <Card style={styles.card}>
      {photo ? (
        <Image
          accessible
          role="img"
          accessibilityLabel={t('photo.title')}
          source={{uri: photo.thumbnailDataUri}}
          style={styles.photo}
        />
      ) : (
        <View style={styles.placeholder}>
          <IconBadge name="image-outline" size={56} />
          <AppText size="subtitle" weight="semiBold" isCentered>
            {t('photo.title')}
          </AppText>
          <AppText size="small" tone="neutral" isCentered>
            {t('photo.description')}
          </AppText>
        </View>
      )}
      <View style={styles.footer}>
        {upload.errorMessage && (
          <Banner tone="error" message={upload.errorMessage} />
        )}
        <View style={styles.actions}>
          <Button
            label={t(photo ? 'photo.replace' : 'photo.add')}
            icon={photo ? 'image-edit-outline' : 'plus'}
            variant="secondary"
            isCompact
            isLoading={upload.isUploading}
            style={styles.pickButton}
            onPress={upload.pickPhoto}
          />
          {photo && !upload.isUploading && (
            <IconButton
              icon="trash-can-outline"
              label={t('photo.remove')}
              tone="error"
              onPress={() => setIsRemoving(true)}
            />
          )}
        </View>
      </View>
      {isRemoving && (
        <ConfirmDialog
          icon="image-off-outline"
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          confirmLabel={t('remove.confirm')}
          isDestructive
          onConfirm={async () =>
            showResult(
              (await deletePropertyPhoto({client, path: {id: propertyId}}))
                .data,
            )
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    card: {overflow: 'hidden'},
    photo: {width: '100%', aspectRatio: 16 / 9},
    placeholder: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      paddingBottom: spacing.xs,
    },
    footer: {gap: spacing.md, padding: spacing.md},
    actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    pickButton: {flex: 1},
  });
