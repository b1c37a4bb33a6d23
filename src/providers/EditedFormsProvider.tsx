import { useState, type ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

/** The ids of the mounted forms that hold unsaved edits, which a reload would discard. */
const [EditedFormsContext, useEditedFormIds] =
  createRequiredContext<Set<string>>('EditedFormsProvider');
export { useEditedFormIds };

export function EditedFormsProvider({ children }: { children: ReactNode }): ReactNode {
  const [formIds] = useState(() => new Set<string>());
  return <EditedFormsContext value={formIds}>{children}</EditedFormsContext>;
}
