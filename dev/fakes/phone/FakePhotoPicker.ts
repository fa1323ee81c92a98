import type {
  PhotoPicker,
  PickedPhoto,
} from '../../../src/native/phone/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** What the host picks next; null cancels. */
  photo: PickedPhoto | null = null;

  async pickPhoto(): Promise<PickedPhoto | null> {
    return this.photo;
  }
}
