import camelCase from 'lodash/camelCase';
import mapKeys from 'lodash/mapKeys';
import snakeCase from 'lodash/snakeCase';

import type { Dependencies } from '../dependencies';
import { createBranchDirectory } from './branchDirectory';
import type { OfferChange } from './offerSchemas';
import { HttpError } from '../http/errors';
import type { Field } from '../imports/fields';
import { createIdSpellingResolver } from '../imports/keySpellings';
import { Row, tryImportRow } from '../imports/row';
import type { ImportFormat } from '../imports/types';

const MAX_REPORTED_ERROR_COUNT = 10;

/** Applies all of `items` or none, through the importer of `format`. */
export function applyOfferChanges<Counts>(
  dependencies: Dependencies,
  format: ImportFormat<Counts>,
  storeId: string,
  items: OfferChange[],
): Counts {
  const { catalogue } = dependencies;
  const branchesById = createBranchDirectory(catalogue)();
  const resolveBranchId = createIdSpellingResolver(catalogue, 'branches');
  const foreignItem = items.find(
    (item) => branchesById.get(resolveBranchId(item.branchId))?.store.id !== storeId,
  );
  if (foreignItem) {
    const message = `branchId must be a branch of store ${storeId}, received "${foreignItem.branchId}"`;
    throw new HttpError('forbidden', message);
  }

  function applyItems(): Counts {
    const importer = format.createImporter(dependencies, {});
    const errors = items
      .map(convertToRow)
      .flatMap((row) => tryImportRow(importer.importRow, row, describeField) ?? []);
    if (errors.length > 0) {
      throw new HttpError('invalid_input', errors.slice(0, MAX_REPORTED_ERROR_COUNT).join('; '));
    }
    return importer.finishImport();
  }
  return catalogue.$client.transaction(applyItems).immediate();
}

function convertToRow(item: OfferChange, index: number): Row {
  const cells = mapKeys(item, (_, name) => snakeCase(name));
  return new Row(index + 1, (field) => cells[field]);
}

function describeField(field: Field): string {
  return `field ${camelCase(field)}`;
}
