import { z } from 'zod';

import { normalizeVin, VIN_FORMAT } from '../vin';
import { createClearableSchema, createTextSchema, idSchema, timestampSchema } from './common';

export const MAX_VEHICLE_COUNT = 10;
export const MAX_VEHICLE_TEXT_LENGTH = 60;
export const MIN_MODEL_YEAR = 1980;

/** A model year goes on sale during the calendar year before it. */
export function getMaxModelYear(now: Date): number {
  return now.getUTCFullYear() + 1;
}

const vinSchema = z
  .string()
  .max(100)
  .transform(normalizeVin)
  .pipe(z.string().regex(VIN_FORMAT, 'must be 17 letters and digits, without I, O or Q'));

const modelYearSchema = z
  .int()
  .min(MIN_MODEL_YEAR)
  .refine((year) => year <= getMaxModelYear(new Date()), 'must not be later than next year');

export const bodyTypeSchema = z.enum(['sedan', 'hatchback', 'suv', 'pickup', 'van']);
export type BodyType = z.infer<typeof bodyTypeSchema>;

const listedNameSchema = z.object({
  id: z.string(),
  nameEn: z.string(),
  nameAr: z.string(),
  aliases: z.array(z.string()),
});

const vehicleModelSchema = listedNameSchema.extend({ bodyType: bodyTypeSchema });
export type VehicleModel = z.infer<typeof vehicleModelSchema>;

/** Makes, and the models of each, are listed with the most common first. */
export const vehicleMakeSchema = listedNameSchema
  .extend({ models: z.array(vehicleModelSchema) })
  .meta({ id: 'VehicleMake' });
export type VehicleMake = z.infer<typeof vehicleMakeSchema>;

const localizedNameSchema = z.object({ en: z.string(), ar: z.string() });

/** What the list of makes and models adds to a saved vehicle. */
const vehicleNamesSchema = z.object({
  makeName: localizedNameSchema,
  modelName: localizedNameSchema,
  bodyType: bodyTypeSchema.nullable(),
});
export type VehicleNames = z.infer<typeof vehicleNamesSchema>;

export const vinDecodeRequestSchema = z.object({ vin: vinSchema });

export const decodedVehicleSchema = z.object({
  make: z.string(),
  model: z.string(),
  year: z.int(),
  engine: z.string().nullable(),
});
export type DecodedVehicle = z.infer<typeof decodedVehicleSchema>;

export const vinSuggestionSchema = decodedVehicleSchema.omit({ engine: true }).partial();
export type VinSuggestion = z.infer<typeof vinSuggestionSchema>;

/** A vehicle without its owner's data, as a quote request keeps it and a store sees it. */
export const vehicleSummarySchema = z.object({
  vin: z.string(),
  ...decodedVehicleSchema.shape,
  ...vehicleNamesSchema.shape,
});

export const vehicleSchema = vehicleSummarySchema
  .extend({
    id: idSchema,
    sessionId: idSchema,
    nickname: z.string().nullable(),
    decoded: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.infer<typeof vehicleSchema>;

const vehicleTextSchema = createTextSchema(MAX_VEHICLE_TEXT_LENGTH);

export const newVehicleSchema = z.object({
  vin: vinSchema,
  make: vehicleTextSchema,
  model: vehicleTextSchema,
  year: modelYearSchema,
  decoded: z.boolean(),
  engine: createClearableSchema(vehicleTextSchema),
  nickname: createClearableSchema(vehicleTextSchema),
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehicleChangesSchema = newVehicleSchema.omit({ decoded: true }).partial();
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;
