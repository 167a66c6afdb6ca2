import { z } from 'zod';

const portalUrlSchema = z.url({ protocol: /^https?$/ });

export const portalConfigSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('festzelt-api'),
    url: portalUrlSchema,
    companyId: z.string().regex(/^\w+$/),
  }),
  z.strictObject({ type: z.literal('festzelt-livewire'), url: portalUrlSchema }),
  z.strictObject({ type: z.literal('kaefer'), url: portalUrlSchema }),
]);
export type PortalType = z.infer<typeof portalConfigSchema>['type'];
