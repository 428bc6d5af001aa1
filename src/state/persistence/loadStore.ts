import { createNextState } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Services } from '@/services/services';

import { backUpDocument } from './backUpDocument';
import { type RecordParser, STORED_DOCUMENTS, type StoredDocument } from './documents';
import { envelopeSchema, serializeEnvelope, STORAGE_VERSION } from './envelope';
import { saveOnChange } from './saveDocuments';
import { syncClock } from '../clock';
import { showNotice } from '../notice';
import { updateSettings } from '../settings';
import type { ReadFault } from '../storageFaults';
import { type AppStore, createStore, rootReducer, type RootState } from '../store';

/** Creates the store from device storage, and keeps the storage up to date from then on. */
export async function loadStore(services: Services): Promise<AppStore> {
  let state = rootReducer(undefined, updateSettings(services.locale.getLocaleSettings()));
  for (const document of STORED_DOCUMENTS) {
    try {
      state = await restoreDocument(services, document, state);
    } catch {
      state = addReadFault(state, document, 'unreadable');
    }
  }
  const store = createStore(services, state);
  store.dispatch(syncClock());
  saveOnChange(store);
  return store;
}

async function restoreDocument(
  services: Services,
  document: StoredDocument,
  state: RootState,
): Promise<RootState> {
  const text = await services.storage.getItem(document.key);
  if (text === null) return state;
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > STORAGE_VERSION) return addReadFault(state, document, 'newerVersion');

  let invalidRecordCount = 0;
  const parseRecords: RecordParser = (schema, records) =>
    z
      .array(z.unknown())
      .parse(records)
      .flatMap((record) => {
        const result = schema.safeParse(record);
        if (result.success) return [result.data];
        invalidRecordCount += 1;
        return [];
      });
  const restored = createNextState(state, (draft) =>
    document.restoreData(draft, data, parseRecords),
  );
  return invalidRecordCount === 0 ? restored : repairDocument(services, document, restored);
}

/** Backs up a document with invalid records, then stores its valid records alone. */
async function repairDocument(
  services: Services,
  document: StoredDocument,
  state: RootState,
): Promise<RootState> {
  try {
    await backUpDocument(services, document.key);
    await services.storage.setItem(document.key, serializeEnvelope(document.selectData(state)));
    return rootReducer(
      state,
      showNotice(`Part of your saved ${document.label} could not be read. The rest is safe.`),
    );
  } catch {
    return addReadFault(state, document, 'unreadable');
  }
}

function addReadFault(
  state: RootState,
  { key, label }: StoredDocument,
  fault: ReadFault,
): RootState {
  return createNextState(state, (draft) => {
    draft.storageFaults.readFaults[key] = fault;
    draft.notice.message = `Could not open your saved ${label}. Settings has the details.`;
  });
}
