export { getContactFingerprint, normalizeContact, type ContactDetails } from './details';
export { matchContacts, type HashedContact, type KnownContact } from './match';
