export interface PickedPhoto {
  byteCount: number;
  /** The value for `FormData.append`; React Native reads the file from `uri`. */
  file: {uri: string; name: string; type: string} | Blob;
}

export interface PhotoPicker {
  /** Resolves to null when the host cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
