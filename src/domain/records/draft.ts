import * as v from 'valibot';

import { captureImageSchema } from './capture';

/** A capture that the user has not saved. Saving turns it into a Capture with the same id. */
export const draftSchema = v.object({
  id: v.string(),
  kind: v.picklist(['receipt', 'card']),
  images: v.array(captureImageSchema),
  status: v.picklist(['draft', 'extracting']),
  createdAt: v.string(),
});

export type Draft = v.InferOutput<typeof draftSchema>;
