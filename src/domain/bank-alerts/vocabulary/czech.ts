import type { Vocabulary } from './roles';

export const czech: Vocabulary = {
  debited: `zaplaceno, odepsan*, strzen*`,
  credited: `pripsan*, prijat*`,
  outgoing: `platba, nakup, odchozi`,
  incoming: `prichozi, vklad`,
  refund: `vratka`,
  cash: `vyber, bankomat*`,
  amount: `castka`,
  balance: `zustatek, dostupny`,
  account: `ucet, uctu`,
  card: `kartou`,
  failure: `zamitnut*`,
  merchantLabel: `odesilatele, odesilatel, prijemce`,
  at: `v obchode, u obchodnika`,
  to: `na ucet`,
  from: `od`,
  filler: `nova`,
};
