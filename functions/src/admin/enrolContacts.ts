import {
  AppError,
  MAX_CONTACT_COUNT,
  MAX_FILTER_VALUE_COUNT,
  parseContactList,
  splitIntoChunks,
  type ContactDetails,
  type ContactEnrolmentResult,
  type EnrolmentOutcome,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { enrolStudents } from './enrolStudents';

/** Returns the directory entries by phone number and by email. */
async function findPeople(
  firestore: Firestore,
  contacts: string[],
): Promise<Map<string | null, ContactDetails>> {
  const peopleByContact = new Map<string | null, ContactDetails>();
  for (const field of ['phone', 'email'] as const) {
    const values = contacts.filter(contact => contact.includes('@') === (field === 'email'));
    const pages = await Promise.all(
      splitIntoChunks(values, MAX_FILTER_VALUE_COUNT).map(chunk =>
        listDocuments<ContactDetails>(
          firestore.collection('contactDetails').where(field, 'in', chunk).select('name', field),
        ),
      ),
    );
    pages.flat().forEach(person => peopleByContact.set(person[field], person));
  }
  return peopleByContact;
}

export const enrolContacts: CallableHandler<'enrolContacts'> = async (
  context,
  { batchId, text },
) => {
  const entries = parseContactList(text);
  if (entries.length > MAX_CONTACT_COUNT) {
    throw new AppError(
      'too_many_contacts',
      `text must have at most ${MAX_CONTACT_COUNT} entries, received ${entries.length}`,
      { maxCount: MAX_CONTACT_COUNT, entryCount: entries.length },
    );
  }
  const peopleByContact = await findPeople(
    context.firestore,
    entries.flatMap(entry => entry.contact ?? []),
  );
  const personIds = new Set(entries.flatMap(entry => peopleByContact.get(entry.contact)?.id ?? []));

  // Sequential, because every transaction updates the batch's studentCount.
  const outcomes = new Map<string, EnrolmentOutcome>();
  for (const chunk of splitIntoChunks([...personIds], MAX_FILTER_VALUE_COUNT)) {
    (await enrolStudents(context, batchId, chunk)).forEach((outcome, id) =>
      outcomes.set(id, outcome),
    );
  }

  const reportedIds = new Set<string>();
  const results = entries.map(({ contact, ...entry }): ContactEnrolmentResult => {
    const person = peopleByContact.get(contact);
    if (!person) {
      return { ...entry, name: null, outcome: contact === null ? 'invalid_contact' : 'no_account' };
    }
    const outcome = reportedIds.has(person.id)
      ? 'duplicate'
      : (outcomes.get(person.id) ?? 'no_account');
    reportedIds.add(person.id);
    return { ...entry, name: person.name, outcome };
  });
  return { results };
};
