import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components';
import { syncStrings } from '@/strings/sync';

import { useAccountBookCard } from '../hooks/useAccountBookCard';
import { SyncCard } from './SyncCard';

const strings = syncStrings.accountBook;

export function AccountBookCard(): ReactElement {
  const card = useAccountBookCard();
  return (
    <SyncCard
      icon="book-open"
      title={strings.title}
      description={strings.description}
      toggle={{ value: card.isOn, onValueChange: card.setEnabled }}
    >
      <RowGroup isPlain>
        <Row
          icon="chart-pie"
          title={strings.spending}
          subtitle={strings.formatTransactions(card.transactionCount)}
          onPress={card.openSpending}
        />
        <Row
          icon="copy"
          title={strings.paste}
          subtitle={strings.pasteHint}
          onPress={card.openPaste}
        />
      </RowGroup>
    </SyncCard>
  );
}
