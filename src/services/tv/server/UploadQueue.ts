import {getStatusCode, isTransientError} from '../../../api/apiErrors';
import type {Upload} from '../../../stores/StoredTvState';
import {coalesceCalls} from '../coalesceCalls';
import type {TvContext} from '../TvContext';
import {reportUnexpectedError} from './reportUnexpectedError';
import type {TvApi} from './TvApi';

/** Rule 13: sends the stored uploads in order, and removes each one when the server has answered it. */
export class UploadQueue {
  /** `onSettled` follows an upload that changes the schedule. */
  constructor(
    private readonly context: TvContext,
    private readonly api: TvApi,
    private readonly onSettled: () => void,
  ) {}

  /** Never rejects. It stops at the first upload that can succeed later. */
  readonly flushUploads = coalesceCalls(async () => {
    const {stateStore, crashReporter} = this.context;
    try {
      while (stateStore.getState().uploads.length > 0) {
        await this.sendUpload(stateStore.getState().uploads[0]);
      }
    } catch (error) {
      reportUnexpectedError(crashReporter, error, 'uploads.flush');
    }
  });

  private async sendUpload(upload: Upload): Promise<void> {
    const {stateStore} = this.context;
    // Otherwise a power cut could leave the server with a result that the TV has no record of.
    await stateStore.saveState();
    let isDropped = false;
    try {
      await this.api.sendUpload(upload);
    } catch (error) {
      if (getStatusCode(error) === null || isTransientError(error)) {
        throw error;
      }
      isDropped = true;
    }
    const {uploads, droppedUploadCount} = stateStore.getState();
    // After a 401 the queue is already emptied and counted.
    if (uploads.includes(upload)) {
      await stateStore.updateState({
        uploads: uploads.filter(other => other !== upload),
        droppedUploadCount: droppedUploadCount + (isDropped ? 1 : 0),
      });
      if (upload.type !== 'results') {
        this.onSettled();
      }
    }
  }
}
