import { hasErrorCode } from '@lamplight/domain';
import { setDoc, type DocumentData, type DocumentReference } from 'firebase/firestore';
import { mapErrors } from './errors';
import { fetchDocument } from './reads';

/**
 * Writes a document, and succeeds too when an earlier attempt has written it. The rules refuse
 * such a replay as an update, so a refusal is checked against the stored document.
 */
export async function setDocumentOnce<Document>(
  reference: DocumentReference,
  fields: DocumentData,
  isAlreadyWritten: (storedDocument: Document) => boolean = () => true,
): Promise<void> {
  try {
    await mapErrors(setDoc(reference, fields));
  } catch (error) {
    const storedDocument = hasErrorCode(error, 'permission_denied')
      ? await fetchDocument<Document>(reference)
      : null;
    if (storedDocument === null || !isAlreadyWritten(storedDocument)) {
      throw error;
    }
  }
}
