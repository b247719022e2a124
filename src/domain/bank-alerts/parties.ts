import type { Message } from './message';

/** What follows "from" or "to": a name, or the number of an account or a card. */
export type Party = 'name' | 'account';

/** Covers "from Lotus Bank Gold Card". */
const MAX_PARTY_TOKEN_COUNT = 5;

function readParty(message: Message, leadIndex: number): Party | null {
  let hasWord = false;
  for (let index = leadIndex + 1; index <= leadIndex + MAX_PARTY_TOKEN_COUNT; index += 1) {
    const type = message.getType(index);
    if (type === 'account' || type === 'card' || type === 'masked') return 'account';
    if (type === 'number') return hasWord ? 'name' : 'account';
    if (type === 'word' || type === 'address') hasWord = true;
    else if (type !== 'punctuation' && type !== 'qualifier') break;
  }
  return hasWord ? 'name' : null;
}

/** A name wins, because "From: 7001" and "From: JANE" can both describe one payer. */
export function findParty(
  message: Message,
  leadType: 'from' | 'to',
  endIndex: number,
): Party | null {
  let party: Party | null = null;
  for (let index = 0; index < endIndex && party !== 'name'; index += 1) {
    if (message.getType(index) === leadType) party = readParty(message, index) ?? party;
  }
  return party;
}
