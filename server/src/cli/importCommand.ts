import { Argument, Command, InvalidArgumentError, Option } from 'commander';

import { runCommand } from './runCommand';
import { IMPORT_KINDS, importFile, type ImportKind } from '../imports/importFile';
import { DATE_ORDERS, type ImportOptions, type ImportSummary } from '../imports/types';

type Assignments = Record<string, string>;

interface ImportFlags extends ImportOptions {
  column?: Assignments;
  value?: Assignments;
}

function collectAssignment(argument: string, assignments: Assignments = {}): Assignments {
  const [, field, text] = /^([^=]+)=(.*)$/s.exec(argument) ?? [];
  if (!field || text === undefined) throw new InvalidArgumentError('Expected <field>=<text>.');
  return { ...assignments, [field.trim()]: text };
}

function printSummary(summary: ImportSummary, isDryRun?: boolean): void {
  const { counts, skippedRows, ignoredHeaders } = summary;
  for (const message of skippedRows) console.log(`Skipped: ${message}`);
  if (ignoredHeaders.length > 0) console.log(`Ignored columns: ${ignoredHeaders.join(', ')}`);
  if (isDryRun) console.log('Dry run: nothing was written.');
  console.log(
    `${counts.added} added, ${counts.updated} updated, ${counts.unchanged} unchanged, ` +
      `${counts.repeated} repeated, ${skippedRows.length} skipped`,
  );
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('add or update records from a CSV or XLSX file')
    .addArgument(new Argument('<kind>', 'what the rows are').choices(IMPORT_KINDS))
    .argument('<file>', 'a CSV or XLSX file')
    .option('--dry-run', 'validate and count, but write nothing')
    .option('--skip-invalid', 'import the valid rows and list the others')
    .option(
      '--column <field=header>',
      "read a field from the file's own header (repeatable)",
      collectAssignment,
    )
    .option(
      '--value <field=value>',
      'set a field that has no column (repeatable)',
      collectAssignment,
    )
    .option('--encoding <name>', 'for a CSV file that is not Unicode, such as windows-1256')
    .option('--sheet <name>', 'the XLSX sheet to read')
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2026').choices(DATE_ORDERS))
    .action((kind: ImportKind, filePath: string, { column, value, ...options }: ImportFlags) =>
      runCommand(async (dependencies) => {
        const summary = await importFile(dependencies, kind, filePath, {
          ...options,
          columns: column,
          values: value,
          onProgress: (rowCount) => console.error(`${rowCount} rows read`),
        });
        printSummary(summary, options.dryRun);
      }),
    );
}
