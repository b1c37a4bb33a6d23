import { randomUUID } from 'node:crypto';

import type { VehicleIdentity } from '@/core/compatibility';
import {
  MAX_VEHICLE_COUNT,
  type NewVehicle,
  type Vehicle,
  type VehicleChanges,
} from '@/core/schemas/vehicles';
import { and, eq, sql } from 'drizzle-orm';
import isEqual from 'lodash/isEqual';

import { vehicles } from '../db/guestSchema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { createSessionRepository } from '../sessions/repository';

type VehicleRow = typeof vehicles.$inferSelect;

/** Each method that takes `vehicleId` throws `not_found` unless the session owns that vehicle. */
interface VehicleRepository {
  listVehicles(sessionId: string): Vehicle[];
  getVehicleIdentity(sessionId: string, vehicleId: string): VehicleIdentity;
  createVehicle(sessionId: string, newVehicle: NewVehicle): Vehicle;
  updateVehicle(sessionId: string, vehicleId: string, changes: VehicleChanges): Vehicle;
  deleteVehicle(sessionId: string, vehicleId: string): void;
}

/** Checks and writes are synchronous, so concurrent requests cannot interleave between them. */
export function createVehicleRepository(dependencies: Dependencies): VehicleRepository {
  const { guests, vehicleResolver, getNow } = dependencies;
  const sessionRepository = createSessionRepository(dependencies);
  const rowQuery = guests
    .select()
    .from(vehicles)
    .where(
      and(
        eq(vehicles.id, sql.placeholder('vehicleId')),
        eq(vehicles.sessionId, sql.placeholder('sessionId')),
      ),
    )
    .prepare();

  function getRow(sessionId: string, vehicleId: string): VehicleRow {
    const row = rowQuery.get({ sessionId, vehicleId });
    if (!row) throw new HttpError('not_found', `The session has no vehicle with id ${vehicleId}`);
    return row;
  }

  function toVehicle(row: VehicleRow): Vehicle {
    return { ...row, ...vehicleResolver.getNames(row.make, row.model) };
  }

  function toIdentity({ make, model, year, vin }: VehicleRow): VehicleIdentity {
    return { modelKey: vehicleResolver.getModelKey(make, model), year, vin };
  }

  function listVehicles(sessionId: string): Vehicle[] {
    return guests
      .select()
      .from(vehicles)
      .where(eq(vehicles.sessionId, sessionId))
      .orderBy(sql`rowid`)
      .all()
      .map(toVehicle);
  }

  function assertCanSave(row: VehicleRow): void {
    const otherVehicles = listVehicles(row.sessionId).filter((vehicle) => vehicle.id !== row.id);
    if (otherVehicles.some((vehicle) => vehicle.vin === row.vin)) {
      throw new HttpError('duplicate_vin', `vin ${row.vin} is already saved in this session`);
    }
    if (otherVehicles.length >= MAX_VEHICLE_COUNT) {
      const message = `A session holds at most ${MAX_VEHICLE_COUNT} vehicles`;
      throw new HttpError('vehicle_limit_reached', message);
    }
  }

  function createVehicle(sessionId: string, newVehicle: NewVehicle): Vehicle {
    const row: VehicleRow = {
      id: randomUUID(),
      sessionId: sessionRepository.getSession(sessionId).id,
      createdAt: getNow().toISOString(),
      engine: null,
      nickname: null,
      ...newVehicle,
    };
    assertCanSave(row);
    guests.insert(vehicles).values(row).run();
    return toVehicle(row);
  }

  function updateVehicle(sessionId: string, vehicleId: string, changes: VehicleChanges): Vehicle {
    const previousRow = getRow(sessionId, vehicleId);
    const row = { ...previousRow, ...changes };
    if (row.decoded && !isEqual(toIdentity(row), toIdentity(previousRow))) {
      // The decoder's result, engine included, described the previous vehicle.
      row.decoded = false;
      row.engine = changes.engine ?? null;
    }
    assertCanSave(row);
    guests.update(vehicles).set(row).where(eq(vehicles.id, row.id)).run();
    return toVehicle(row);
  }

  function deleteVehicle(sessionId: string, vehicleId: string): void {
    const { id } = getRow(sessionId, vehicleId);
    guests.delete(vehicles).where(eq(vehicles.id, id)).run();
  }

  return {
    listVehicles,
    getVehicleIdentity: (sessionId, vehicleId) => toIdentity(getRow(sessionId, vehicleId)),
    createVehicle,
    updateVehicle,
    deleteVehicle,
  };
}
