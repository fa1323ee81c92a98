import NativePhotoCache from '../../specs/NativePhotoCache';
import type {PhotoCache} from '../../tv/PhotoCache';

export const androidPhotoCache: PhotoCache = {
  findPhotoUri: photoId => NativePhotoCache.findPhotoUri(photoId),
  downloadPhoto: ({photoId, url, headers}) =>
    NativePhotoCache.downloadPhoto(photoId, url, headers),
  deletePhoto: () => NativePhotoCache.deletePhoto(),
};
