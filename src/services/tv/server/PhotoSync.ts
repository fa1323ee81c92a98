import {coalesceCalls} from '../coalesceCalls';
import type {TvContext} from '../TvContext';
import type {TvApi} from './TvApi';

/** Keeps the property's photo in the cache, where it also is when the TV is offline. */
export class PhotoSync {
  /** Undefined until the cache has been compared with the schedule. */
  private cachedPhotoId: string | null | undefined;

  constructor(
    private readonly context: TvContext,
    private readonly api: TvApi,
  ) {}

  readonly syncPhoto = coalesceCalls(async () => {
    const {stateStore, statusStore} = this.context;
    const photoId = stateStore.getState().schedule?.property?.photoId ?? null;
    if (photoId === this.cachedPhotoId) {
      return;
    }
    try {
      statusStore.setState({photoUri: await this.cachePhoto(photoId)});
      this.cachedPhotoId = photoId;
    } catch {
      // A download fails whenever the TV is offline. The next call tries again.
    }
  });

  private async cachePhoto(photoId: string | null): Promise<string | null> {
    const {photoCache, serverUrl} = this.context;
    if (photoId === null) {
      await photoCache.deletePhoto();
      return null;
    }
    const cachedUri = await photoCache.findPhotoUri(photoId);
    if (cachedUri !== null) {
      return cachedUri;
    }
    const {id, deviceToken} = await this.api.getRegistration();
    return photoCache.downloadPhoto({
      photoId,
      url: `${serverUrl}/devices/${id}/photo`,
      headers: {Authorization: `Bearer ${deviceToken}`},
    });
  }
}
