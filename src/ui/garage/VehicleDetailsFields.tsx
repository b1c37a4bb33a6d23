import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getMaxModelYear,
  MIN_MODEL_YEAR,
  type VehicleMake,
  type VehicleModel,
} from '@/core/schemas/vehicles';
import { listNameKeys, type VehicleResolver } from '@/core/vehicleResolver';
import type { VehicleDetails } from '@/machines/vinDecodeMachine';
import { useFormatter, useLanguage } from '@/providers/LanguageProvider';

import { Chip } from '../components/Chip';
import { Row } from '../components/Flex';
import { PickerSheet, type PickerOption } from '../components/PickerSheet';
import { SelectField } from '../components/SelectField';

const SHORTCUT_COUNT = 4;

interface PickerFieldProps<Value> {
  field: keyof VehicleDetails;
  options: PickerOption<Value>[];
  selectedValue: Value | undefined;
  selectedLabel: string;
  onSelect: (value: Value) => void;
  onSelectText?: (text: string) => void;
  /** Offers the first options as chips while nothing is selected. */
  hasShortcuts?: boolean;
}

function PickerField<Value>(props: PickerFieldProps<Value>): ReactNode {
  const { field, selectedLabel, hasShortcuts, ...pickerProps } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`garage.form.${field}`);
  const placeholder = t(`garage.form.placeholders.${field}`);
  const shortcuts = hasShortcuts && !selectedLabel ? props.options.slice(0, SHORTCUT_COUNT) : [];

  return (
    <>
      <SelectField
        label={label}
        value={selectedLabel}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {shortcuts.length > 0 && (
        <Row isWrapping>
          {shortcuts.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              onPress={() => props.onSelect(option.value)}
            />
          ))}
        </Row>
      )}
      {isOpen && (
        <PickerSheet
          {...pickerProps}
          title={label}
          placeholder={placeholder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface VehicleDetailsFieldsProps {
  details: VehicleDetails;
  resolver: VehicleResolver;
  onChange: (details: VehicleDetails) => void;
}

/** The make, model and year pickers. A make or model that is not listed can be typed. */
export function VehicleDetailsFields(props: VehicleDetailsFieldsProps): ReactNode {
  const { details, resolver, onChange } = props;
  const { getName } = useFormatter();
  const language = useLanguage();
  const listedMake = resolver.findMake(details.make);
  const { makeName, modelName } = resolver.getNames(details.make, details.model);
  const years = range(getMaxModelYear(new Date()), MIN_MODEL_YEAR - 1);

  function toOption(entry: VehicleMake | VehicleModel): PickerOption<string> {
    return { value: entry.nameEn, label: getName(entry), keywords: listNameKeys(entry) };
  }

  function selectMake(make: string): void {
    if (make === (listedMake?.nameEn ?? details.make)) return;
    onChange({ ...details, make, model: details.make ? '' : details.model });
  }

  function selectModel(model: string): void {
    onChange({ ...details, model });
  }

  return (
    <>
      <PickerField
        field="make"
        options={resolver.makes.map(toOption)}
        selectedValue={listedMake?.nameEn}
        selectedLabel={makeName[language]}
        onSelect={selectMake}
        onSelectText={selectMake}
        hasShortcuts
      />
      <PickerField
        field="model"
        options={listedMake?.models.map(toOption) ?? []}
        selectedValue={modelName.en}
        selectedLabel={modelName[language]}
        onSelect={selectModel}
        onSelectText={selectModel}
        hasShortcuts
      />
      <PickerField
        field="year"
        options={years.map((year) => ({ value: year, label: String(year) }))}
        selectedValue={details.year ?? undefined}
        selectedLabel={String(details.year ?? '')}
        onSelect={(year) => onChange({ ...details, year })}
      />
    </>
  );
}
