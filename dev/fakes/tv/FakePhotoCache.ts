import type {KeyValueStorage} from '../../../src/native/KeyValueStorage';
import type {
  PhotoCache,
  PhotoDownload,
} from '../../../src/native/tv/PhotoCache';

const STORAGE_KEY = 'fake.photo';

/** Keeps the URI that `fetchPhotoUri` returns, such as a data URI, in `storage`. */
export class FakePhotoCache implements PhotoCache {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly fetchPhotoUri: (
      download: PhotoDownload,
    ) => Promise<string> = async ({photoId}) => `file:///${photoId}.jpg`,
  ) {}

  async findPhotoUri(photoId: string): Promise<string | null> {
    const photo: {photoId: string; uri: string} | null = JSON.parse(
      (await this.storage.getItem(STORAGE_KEY)) ?? 'null',
    );
    return photo?.photoId === photoId ? photo.uri : null;
  }

  async downloadPhoto(download: PhotoDownload): Promise<string> {
    const uri = await this.fetchPhotoUri(download);
    await this.storage.setItem(
      STORAGE_KEY,
      JSON.stringify({photoId: download.photoId, uri}),
    );
    return uri;
  }

  deletePhoto(): Promise<void> {
    return this.storage.removeItem(STORAGE_KEY);
  }
}
