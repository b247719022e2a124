export { getContactFingerprint, normalizeContact, type ContactDetails } from './details';
export { matchContacts, type HashedContact } from './match';
