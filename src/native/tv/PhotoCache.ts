export interface PhotoDownload {
  photoId: string;
  url: string;
  headers: Record<string, string>;
}

/** Keeps one property photo on disk, so that it shows offline. */
export interface PhotoCache {
  /** Resolves to a URI for `Image`, or to null when `photoId` is not stored. */
  findPhotoUri(photoId: string): Promise<string | null>;
  /** Replaces the stored photo. A failed download rejects and keeps the old one. */
  downloadPhoto(download: PhotoDownload): Promise<string>;
  deletePhoto(): Promise<void>;
}
