import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {uploadPropertyPhoto, type GuestScreen} from '../../../api/generated';
import {useErrorMessage} from '../../../hooks/phone/useErrorMessage';
import {
  useApiClient,
  useDependencies,
} from '../../../hooks/phone/usePhoneRuntime';
import type {PickedPhoto} from '../../../native/phone/PhotoPicker';
import {MINUTE_MS} from '../../../utils/timeUnits';

const MAX_PHOTO_BYTE_COUNT = 15 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface PhotoUploadState {
  isUploading: boolean;
  errorMessage: string | null;
  /** Opens the system's photo picker and uploads the choice. */
  pickPhoto(): void;
}

export function usePhotoUpload(
  propertyId: string,
  onUploaded: (guestScreen: GuestScreen) => void,
): PhotoUploadState {
  const {t} = useTranslation('setup');
  const client = useApiClient();
  const {photoPicker} = useDependencies();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const upload = useMutation({
    mutationFn({file}: PickedPhoto) {
      const photo = file as Blob;
      const formData = new FormData();
      formData.append('photo', photo);
      return uploadPropertyPhoto({
        client,
        path: {id: propertyId},
        body: {photo},
        // The generated serializer would encode React Native's file reference as JSON.
        bodySerializer: () => formData,
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },
    onSuccess: ({data}) => onUploaded(data),
    onError: error => setErrorMessage(getErrorMessage(error)),
  });

  const pick = useMutation({
    mutationFn: () => photoPicker.pickPhoto(),
    onMutate: () => setErrorMessage(null),
    onSuccess(photo) {
      if (photo && photo.byteCount > MAX_PHOTO_BYTE_COUNT) {
        setErrorMessage(t('errors.payloadTooLarge'));
      } else if (photo) {
        upload.mutate(photo);
      }
    },
    onError: () => setErrorMessage(t('errors.photoUnreadable')),
  });

  return {
    isUploading: upload.isPending,
    errorMessage,
    pickPhoto: () => pick.mutate(),
  };
}
