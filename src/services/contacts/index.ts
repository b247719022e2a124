export { enqueueAllContacts, enqueueContact } from './contact-rows';
export { markContactRowsStale, setContactsEnabled, syncContacts } from './sync-contacts';
