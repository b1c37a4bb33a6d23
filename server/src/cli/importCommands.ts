import { Argument, Command, InvalidArgumentError, Option } from 'commander';

import { runCommand } from './runCommand';
import type { Dependencies } from '../dependencies';
import {
  IMPORT_FORMATS,
  importFile,
  WITHDRAWAL_FORMATS,
  withdrawFile,
} from '../imports/importFile';
import { DATE_ORDERS, type ImportOptions, type ImportSummary } from '../imports/types';

type Assignments = Record<string, string>;
type Summary = ImportSummary<Record<string, number>>;
type FileAction<Kind> = (
  dependencies: Dependencies,
  kind: Kind,
  filePath: string,
  options: ImportOptions,
) => Promise<Summary>;

interface ImportFlags extends ImportOptions {
  column?: Assignments;
  value?: Assignments;
}

function collectAssignment(argument: string, assignments: Assignments = {}): Assignments {
  const [, field, text] = /^([^=]+)=(.*)$/s.exec(argument) ?? [];
  if (!field || text === undefined) throw new InvalidArgumentError('Expected <field>=<text>.');
  return { ...assignments, [field.trim()]: text };
}

function printSummary({ counts, skippedRows, ignoredHeaders }: Summary, isDryRun?: boolean): void {
  for (const message of skippedRows) console.log(`Skipped: ${message}`);
  if (ignoredHeaders.length > 0) console.log(`Ignored columns: ${ignoredHeaders.join(', ')}`);
  if (isDryRun) console.log('Dry run: nothing was written.');
  const outcomes = Object.entries({ ...counts, skipped: skippedRows.length });
  console.log(outcomes.map(([outcome, rowCount]) => `${rowCount} ${outcome}`).join(', '));
}

function createFileCommand<Kind extends string>(
  name: string,
  formats: Record<Kind, unknown>,
  applyFile: FileAction<Kind>,
): Command {
  return new Command(name)
    .addArgument(new Argument('<kind>', 'what the rows are').choices(Object.keys(formats)))
    .argument('<file>', 'a CSV or XLSX file')
    .option('--dry-run', 'validate and count, but write nothing')
    .option('--skip-invalid', 'apply the valid rows and list the others')
    .option('--column <field=header>', "map the file's own header (repeatable)", collectAssignment)
    .option('--value <field=value>', 'set a field without a column (repeatable)', collectAssignment)
    .option('--encoding <name>', 'for a CSV file that is not Unicode, such as windows-1256')
    .option('--sheet <name>', 'the XLSX sheet to read')
    .addOption(new Option('--date-order <order>', 'how to read 01/02/2026').choices(DATE_ORDERS))
    .action((kind: Kind, filePath: string, { column, value, ...options }: ImportFlags) =>
      runCommand(async (dependencies) => {
        const summary = await applyFile(dependencies, kind, filePath, {
          ...options,
          columns: column,
          values: value,
          onProgress: (rowCount) => console.error(`${rowCount} rows read`),
        });
        printSummary(summary, options.dryRun);
      }),
    );
}

export function createImportCommands(): Command[] {
  return [
    createFileCommand('import', IMPORT_FORMATS, importFile).description(
      'add or update the records of a CSV or XLSX file',
    ),
    createFileCommand('withdraw', WITHDRAWAL_FORMATS, withdrawFile).description(
      'delete the records that a CSV or XLSX file lists',
    ),
  ];
}
