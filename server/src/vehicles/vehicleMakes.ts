import { bodyTypeSchema, type VehicleMake } from '@/core/schemas/vehicles';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import { z } from 'zod';

import { readReferenceRows } from '../referenceData';

const makeRowSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name_en: z.string().min(1),
  name_ar: z.string().min(1),
  aliases: z.string(),
});
const modelRowSchema = makeRowSchema.extend({ make_id: z.string(), body_type: bodyTypeSchema });

function toListedName(row: z.infer<typeof makeRowSchema>): Omit<VehicleMake, 'models'> {
  const aliases = row.aliases.split(';').filter(Boolean);
  return { id: row.id, nameEn: row.name_en, nameAr: row.name_ar, aliases };
}

/** Reads the one bundled list of makes and models, in file order, once per process. */
export const readVehicleMakes = once((): VehicleMake[] => {
  const modelRowsByMake = groupBy(
    readReferenceRows('vehicle-models.csv', modelRowSchema),
    (row) => row.make_id,
  );
  return readReferenceRows('vehicle-makes.csv', makeRowSchema).map((makeRow) => ({
    ...toListedName(makeRow),
    models: (modelRowsByMake[makeRow.id] ?? []).map((modelRow) => ({
      ...toListedName(modelRow),
      bodyType: modelRow.body_type,
    })),
  }));
});
