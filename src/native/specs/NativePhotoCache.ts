import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  findPhotoUri(photoId: string): Promise<string | null>;
  downloadPhoto(
    photoId: string,
    url: string,
    headers: {[name: string]: string},
  ): Promise<string>;
  deletePhoto(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoCache');
