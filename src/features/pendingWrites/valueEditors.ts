import type {ZodType} from 'zod';

import {displayNameSchema, updateAccountWrite} from '../../api/account';
import {assignOwnerWrite, decideWrite} from '../../api/adminBusinesses';
import {MAX_REASON_LENGTH, reasonSchema} from '../../api/adminConsole';
import {declineUpgradeWrite} from '../../api/billing';
import {decideReviewWrite, decideStoryWrite} from '../../api/moderation';
import {correctWrite, type WriteDefinition} from '../../api/queuedWrites';
import {tableLabelSchema, updateTableWrite} from '../../api/tableCodes';
import {inviteWrite} from '../../api/team';
import {i18n} from '../../i18n/i18n';
import {getLatestInput} from '../../services/writeQueue/writeOrdering';
import type {QueuedWrite} from '../../store/writeQueueSlice';
import {emailSchema} from '../../utils/emailSchema';

interface ValueField {
  getLabel: () => string;
  schema: ZodType<string, string>;
  isEmail?: boolean;
  /** Makes the field multiline. */
  characterLimit?: number;
}

/** Corrects the one typed value of a failed write. */
export interface ValueEditor {
  failedWrite: QueuedWrite;
  field: ValueField;
  value: string;
  saveValue: (value: string) => Promise<void>;
}

interface ValueAccessors<Input> {
  field: ValueField;
  /** Returns an empty value if this write has none, as an approval has no reason. */
  getValue: (input: Input) => string | undefined;
  setValue: (input: Input, value: string) => Input;
}

const EMAIL_FIELD: ValueField = {
  getLabel: () => i18n.t('team:email'),
  schema: emailSchema,
  isEmail: true,
};
const REASON_FIELD: ValueField = {
  getLabel: () => i18n.t('adminConsole:reason'),
  schema: reasonSchema,
  characterLimit: MAX_REASON_LENGTH,
};

function defineValueEditor<Input>(
  definition: WriteDefinition<Input>,
  {field, getValue, setValue}: ValueAccessors<Input>,
) {
  function createEditor(
    failedWrite: QueuedWrite,
    input: Input,
  ): ValueEditor | undefined {
    const value = getValue(input);
    const saveValue = (newValue: string) =>
      correctWrite(failedWrite.id, definition, setValue(input, newValue));
    return value ? {failedWrite, field, value, saveValue} : undefined;
  }
  return {
    type: definition.type,
    createEditor: (failedWrite: QueuedWrite, input: unknown) =>
      createEditor(failedWrite, input as Input),
  };
}

/** For a value that is the top-level `key` of the write's input. */
function definePropertyEditor<
  Key extends string,
  Input extends {[Name in Key]?: string},
>(definition: WriteDefinition<Input>, key: Key, field: ValueField) {
  return defineValueEditor(definition, {
    field,
    getValue: input => input[key],
    setValue: (input, value) => ({...input, [key]: value}),
  });
}

const VALUE_EDITORS = [
  definePropertyEditor(updateAccountWrite, 'display_name', {
    getLabel: () => i18n.t('profile:settings.name'),
    schema: displayNameSchema,
  }),
  definePropertyEditor(inviteWrite, 'email', EMAIL_FIELD),
  definePropertyEditor(assignOwnerWrite, 'email', EMAIL_FIELD),
  definePropertyEditor(decideWrite, 'reason', REASON_FIELD),
  definePropertyEditor(declineUpgradeWrite, 'reason', REASON_FIELD),
  definePropertyEditor(decideReviewWrite, 'note', REASON_FIELD),
  definePropertyEditor(decideStoryWrite, 'note', REASON_FIELD),
  defineValueEditor(updateTableWrite, {
    field: {
      getLabel: () => i18n.t('tableCodes:table.label'),
      schema: tableLabelSchema,
    },
    getValue: ({table}) => table.table_label,
    setValue: (input, label) => ({
      ...input,
      table: {...input.table, table_label: label},
    }),
  }),
];

/** Returns the editor of `write`, one of the queue's `writes`, if it failed and has one typed value. */
export function getValueEditor(
  writes: QueuedWrite[],
  write: QueuedWrite,
): ValueEditor | undefined {
  return write.status === 'failed'
    ? VALUE_EDITORS.find(({type}) => type === write.type)?.createEditor(
        write,
        getLatestInput(writes, write),
      )
    : undefined;
}
