import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../../phone/PhotoPicker';

/** The width of a TV's user interface. */
const MAX_EDGE_PX = 1920;

export const libraryPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const {
      uri,
      fileName = 'photo',
      type = 'image/jpeg',
      fileSize = 0,
    } = assets?.[0] ?? {};
    if (uri === undefined) {
      throw new Error(
        `The photo picker returned no file (errorCode: ${errorCode})`,
      );
    }
    return {byteCount: fileSize, file: {uri, name: fileName, type}};
  },
};
