import type { Vocabulary } from './roles';

/** East African banks and wallets alternate between English and Swahili. */
export const swahili: Vocabulary = {
  debited: `umetuma, umelipa, umetoa, umenunua, imetolewa, kimetolewa, imetumwa, kimetumwa,
    zimetumwa, imelipwa, imekatwa, umehamisha, zimetolewa, zimekatwa`,
  credited: `umepokea, imewekwa, kimewekwa, umeweka, imeingia, kimeingia, umewekewa, zimewekwa,
    zimeingia`,
  outgoing: `malipo`,
  movement: `muamala`,
  success: `umefanikiwa, imethibitishwa, umekamilika, yamekamilika`,
  amount: `kiasi`,
  balance: `salio`,
  fee: `ada, makato, tozo`,
  account: `akaunti`,
  card: `kadi`,
  reference: `kumbukumbu, risiti`,
  oneTimeCode: `namba ya siri, nambari ya siri, msimbo`,
  failure: `haujafanikiwa, haukufanikiwa, umeshindikana, halitoshi`,
  contact: `piga, kwa msaada`,
  to: `kwenda, kwa`,
  from: `kutoka, kutoka kwa`,
  greeting: `ndugu, mpendwa`,
  filler: `tarehe, saa, yako, lako`,
};
