export { enqueueAllContacts, enqueueContact } from './contact-rows';
export { setContactsEnabled, syncContacts } from './sync-contacts';
