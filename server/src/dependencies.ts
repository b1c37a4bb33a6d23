import { createVehicleResolver, type VehicleResolver } from '@/core/vehicleResolver';
import { pino, type Logger } from 'pino';

import type { Config } from './config';
import { openDatabase, type Database } from './db/database';
import { readVehicleMakes } from './vehicles/vehicleMakes';

/** What the entry points build once and pass to every route factory and command. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  catalogue: Database;
  guests: Database;
  vehicleResolver: VehicleResolver;
  getNow(): Date;
}

/** Opens and migrates both databases and loads the bundled reference data. */
export function openDependencies(config: Config): Dependencies {
  return {
    config,
    logger: pino({ level: config.logLevel, base: null }),
    catalogue: openDatabase(config.dataDirectory, 'catalogue'),
    guests: openDatabase(config.dataDirectory, 'guests'),
    vehicleResolver: createVehicleResolver(readVehicleMakes()),
    getNow: () => new Date(),
  };
}

export function closeDependencies({ catalogue, guests }: Dependencies): void {
  catalogue.$client.close();
  guests.$client.close();
}
