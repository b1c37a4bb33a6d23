import { hash } from 'node:crypto';

import { normalizePartNumber } from '@/core/partNumber';
import type { Category } from '@/core/schemas/parts';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';

import { parts } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { createSearchIndexer } from '../../search/indexer';
import { findCategory } from '../cells/choices';
import { parseBarcode, parseImageUrls, parseOeNumbers, parseText } from '../cells/text';
import { createSkuSpellingResolver } from '../keySpellings';
import { prepareFind, prepareSave } from '../queries';
import { createRecordRemover } from '../recordRemover';
import { createPartResolver, readPartKey, type PartKey } from '../references';
import { FieldError, type Row } from '../row';
import {
  createRowCounts,
  type ImportFormat,
  type RowCounts,
  type RowImporter,
  type WithdrawalCounts,
} from '../types';

const GENERATED_ID_LENGTH = 16;

type PartRecord = typeof parts.$inferSelect;
type PartValues = Omit<PartRecord, 'rowId'>;
type PartNames = Pick<PartRecord, 'nameAr' | 'nameEn'>;

export const partFormat: ImportFormat = {
  requiredFields: [
    ['sku', 'part_id'],
    ['name_ar', 'name_en'],
  ],
  optionalFields: ['oe_numbers', 'barcode', 'brand', 'category', 'image_urls'],
  createImporter,
};

export const partWithdrawalFormat: ImportFormat<WithdrawalCounts> = {
  requiredFields: [['sku', 'part_id']],
  optionalFields: [],
  createImporter: createRemover,
};

/** The part's offers and Compatibility rows are deleted with it. */
function createRemover(dependencies: Dependencies): RowImporter<WithdrawalCounts> {
  const resolvePart = createPartResolver(dependencies.catalogue);
  return createRecordRemover(
    dependencies.catalogue,
    { table: parts, columnNames: ['rowId'], field: 'sku', description: 'part' },
    (row) => ({ rowId: resolvePart(row) }),
    (keys) => createSearchIndexer(dependencies).reindexParts(keys.map((key) => key.rowId)),
  );
}

/** The id is safe in a URL and the same in every database, so shared links survive a reimport. */
function generatePartId(sku: string): string {
  return hash('sha256', sku).slice(0, GENERATED_ID_LENGTH);
}

/** A later row for the same part adds to its lists and fills what the earlier rows left empty. */
function mergeRepeatedPart(earlierPart: PartValues, laterPart: PartValues): PartValues {
  return {
    ...earlierPart,
    sku: earlierPart.sku ?? laterPart.sku,
    nameAr: earlierPart.nameAr ?? laterPart.nameAr,
    nameEn: earlierPart.nameEn ?? laterPart.nameEn,
    barcode: earlierPart.barcode ?? laterPart.barcode,
    brand: earlierPart.brand ?? laterPart.brand,
    oeNumbers: unionBy(earlierPart.oeNumbers, laterPart.oeNumbers, normalizePartNumber),
    imageUrls: union(earlierPart.imageUrls, laterPart.imageUrls),
  };
}

function createImporter(dependencies: Dependencies): RowImporter {
  const { catalogue } = dependencies;
  const indexer = createSearchIndexer(dependencies);
  const findByRowId = prepareFind(catalogue, parts, ['rowId']);
  const findById = prepareFind(catalogue, parts, ['id']);
  const findBySku = prepareFind(catalogue, parts, ['sku']);
  const savePart = prepareSave(catalogue, parts, ['rowId']);
  const resolveSpelling = createSkuSpellingResolver(catalogue);
  const counts = createRowCounts();
  /** Each part of the file by `rowId`, as it was before the import. Null for an added part. */
  const originalParts = new Map<number, PartRecord | null>();

  function findStoredPart({ partId, sku }: PartKey): PartRecord | undefined {
    const partWithSku = sku ? findBySku({ sku }) : undefined;
    if (partId && partWithSku && partWithSku.id !== partId) {
      throw new FieldError('sku', `belongs to part ${partWithSku.id}. Give each part its own SKU`);
    }
    return partId ? findById({ id: partId }) : partWithSku;
  }

  function chooseNewId({ partId, sku }: PartKey): string {
    const id = partId ?? generatePartId(String(sku));
    if (findById({ id })) {
      throw new FieldError('sku', `was the SKU of part ${id}. Give this row its own part_id`);
    }
    return id;
  }

  function chooseCategory(row: Row, names: PartNames, storedPart?: PartRecord): Category {
    // A category that was inferred follows the name, and one that was stated is kept.
    const isStated = storedPart && storedPart.category !== indexer.inferCategory(storedPart);
    const statedCategory = isStated ? storedPart.category : null;
    return row.readOrKeep('category', findCategory, statedCategory) ?? indexer.inferCategory(names);
  }

  function buildPart(row: Row, key: PartKey, storedPart?: PartRecord): PartValues {
    const names = {
      nameAr: row.readOrKeep('name_ar', parseText, storedPart?.nameAr),
      nameEn: row.readOrKeep('name_en', parseText, storedPart?.nameEn),
    };
    return {
      id: storedPart?.id ?? chooseNewId(key),
      sku: key.sku ?? storedPart?.sku ?? null,
      oeNumbers: row.readOrKeep('oe_numbers', parseOeNumbers, storedPart?.oeNumbers) ?? [],
      barcode: row.readOrKeep('barcode', parseBarcode, storedPart?.barcode),
      brand: row.readOrKeep('brand', parseText, storedPart?.brand),
      category: chooseCategory(row, names, storedPart),
      imageUrls: row.readOrKeep('image_urls', parseImageUrls, storedPart?.imageUrls) ?? [],
      ...names,
    };
  }

  function importRow(row: Row): void {
    const { partId, sku } = readPartKey(row);
    const key = { partId, sku: sku && resolveSpelling(sku) };
    const storedPart = findStoredPart(key);
    const isRepeated = storedPart !== undefined && originalParts.has(storedPart.rowId);
    const rowPart = buildPart(row, key, storedPart);
    const part = isRepeated ? mergeRepeatedPart(storedPart, rowPart) : rowPart;
    if (part.nameAr === null && part.nameEn === null) {
      const field = row.getCell('name_ar') === undefined ? 'name_en' : 'name_ar';
      throw new FieldError(field, 'must not be empty: a part needs an Arabic or English name');
    }
    const record = { ...part, rowId: storedPart?.rowId };
    const insertedRowId = isEqual(record, storedPart) ? undefined : savePart(record);
    if (isRepeated) counts.repeated += 1;
    else originalParts.set(storedPart?.rowId ?? Number(insertedRowId), storedPart ?? null);
  }

  function finishImport(): RowCounts {
    const changedRowIds: number[] = [];
    for (const [rowId, originalPart] of originalParts) {
      if (originalPart && isEqual(originalPart, findByRowId({ rowId }))) {
        counts.unchanged += 1;
      } else {
        counts[originalPart ? 'updated' : 'added'] += 1;
        changedRowIds.push(rowId);
      }
    }
    indexer.reindexParts(changedRowIds);
    return counts;
  }

  return { importRow, finishImport };
}
