import { Banner } from '@/components/Banner';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { STORED_DOCUMENTS, type StoredDocument } from '@/state/persistence/documents';
import { resumeSaving, saveDocument } from '@/state/persistence/saveDocuments';
import { type ReadFault, selectFailedWriteKeys, selectReadFaults } from '@/state/storageFaults';

const READ_FAULT_TEXTS: Record<ReadFault, { cause: string; remedy: string }> = {
  unreadable: { cause: 'could not be read', remedy: 'Restart Ovalis to try again' },
  newerVersion: { cause: 'came from a newer version of Ovalis', remedy: 'Update Ovalis' },
};

/** One banner for each stored document that cannot be read or written. */
export function StorageBanners() {
  return STORED_DOCUMENTS.map((document) => (
    <StorageBanner key={document.key} document={document} />
  ));
}

function StorageBanner({ document }: { document: StoredDocument }) {
  const dispatch = useAppDispatch();
  const readFault = useAppSelector(selectReadFaults)[document.key];
  const hasWriteFailed = useAppSelector(selectFailedWriteKeys).includes(document.key);

  if (readFault) {
    const { cause, remedy } = READ_FAULT_TEXTS[readFault];
    return (
      <Banner
        message={`Your saved ${document.label} ${cause}, so changes are not being saved. ${remedy}, or start afresh.`}
        action={{ label: 'Start afresh', onPress: () => void dispatch(resumeSaving(document)) }}
      />
    );
  }
  if (hasWriteFailed) {
    return (
      <Banner
        message={`Changes to your ${document.label} are not saved yet. Free some space on your phone.`}
        action={{ label: 'Retry', onPress: () => void dispatch(saveDocument(document)) }}
      />
    );
  }
  return null;
}
