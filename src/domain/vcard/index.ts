export * from './contact-links';
export * from './vcard';
