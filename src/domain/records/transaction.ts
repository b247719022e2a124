import * as v from 'valibot';

export const transactionSchema = v.object({
  id: v.string(),
  date: v.string(),
  merchant: v.string(),
  amount: v.string(),
  currency: v.string(),
  type: v.picklist(['expense', 'refund', 'income', 'transfer', 'excluded']),
  category: v.string(),
  account: v.string(),
  business: v.boolean(),
  note: v.string(),
  sourceIds: v.array(v.string()),
});

export type Transaction = v.InferOutput<typeof transactionSchema>;
