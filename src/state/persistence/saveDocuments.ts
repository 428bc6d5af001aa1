import { backUpDocument } from './backUpDocument';
import { STORED_DOCUMENTS, type StoredDocument } from './documents';
import { serializeEnvelope } from './envelope';
import { showNotice } from '../notice';
import {
  clearReadFault,
  recordWriteResult,
  selectFailedWriteKeys,
  selectReadFaults,
} from '../storageFaults';
import type { AppStore, AppThunk } from '../store';

export function saveOnChange(store: AppStore): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changedDocuments = STORED_DOCUMENTS.filter(
      ({ selectData }) => selectData(state) !== selectData(previousState),
    );
    previousState = state;
    for (const document of changedDocuments) void store.dispatch(saveDocument(document));
  });
}

/** Does nothing while the document has a read fault, which protects the stored value. */
export function saveDocument({ key, label, selectData }: StoredDocument): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (key in selectReadFaults(getState())) return;
    const hasFailed = await storage.setItem(key, serializeEnvelope(selectData(getState()))).then(
      () => false,
      () => true,
    );
    const hadFailed = selectFailedWriteKeys(getState()).includes(key);
    if (hasFailed === hadFailed) return;
    dispatch(recordWriteResult({ key, hasFailed }));
    if (hasFailed) {
      dispatch(showNotice(`Could not save your ${label}. Your phone may be out of space.`));
    }
  };
}

/** A change that is only in memory is lost when the system ends the app. */
export function retryFailedWrites(): AppThunk {
  return (dispatch, getState) => {
    const failedKeys = selectFailedWriteKeys(getState());
    for (const document of STORED_DOCUMENTS) {
      if (failedKeys.includes(document.key)) void dispatch(saveDocument(document));
    }
  };
}

/** Moves an unreadable document to a backup key, then resumes saving. */
export function resumeSaving(document: StoredDocument): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      await backUpDocument(services, document.key);
    } catch {
      dispatch(showNotice('Storage is still unavailable. Restart Ovalis and try again.'));
      return;
    }
    dispatch(clearReadFault(document.key));
    await dispatch(saveDocument(document));
  };
}
