import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import type { ReceiptData } from '@/domain/records';
import { useLocaleTag } from '@/hooks';
import { detailStrings as strings } from '@/strings/history';

export function ReceiptDetails({ receipt }: { receipt: ReceiptData }): ReactElement {
  const locale = useLocaleTag();
  const { date, currency, tax, paymentMethod, items } = receipt;
  return (
    <>
      <RowGroup label={strings.details}>
        <Row title={strings.date} value={formatDate(date, locale)} />
        <Row title={strings.currency} value={currency} />
        {tax !== null && <Row title={strings.tax} value={formatMoney(tax, currency, locale)} />}
        {paymentMethod ? <Row title={strings.payment} value={upperFirst(paymentMethod)} /> : null}
      </RowGroup>
      {items.length > 0 && (
        <RowGroup label={strings.items}>
          {items.map((item, index) => (
            <Row
              key={index}
              title={item.name || strings.unnamedItem}
              subtitle={item.qty === 1 ? undefined : strings.getQuantity(item.qty)}
              value={formatMoney(item.amount, currency, locale)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
