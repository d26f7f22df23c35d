import {pendingWrites} from '../../i18n/locales/pendingWrites';

type TypedFieldName = keyof typeof pendingWrites.en.fields;

export interface EnteredValue {
  fieldName: TypedFieldName;
  value: string | number;
}

function isTypedFieldName(name: string): name is TypedFieldName {
  return name in pendingWrites.en.fields;
}

/** Lists what a person typed into a request body, at any depth, in the body's order. */
export function listEnteredValues(
  value: unknown,
  fieldName = '',
): EnteredValue[] {
  if (Array.isArray(value)) {
    return value.flatMap(item => listEnteredValues(item, fieldName));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, child]) =>
      listEnteredValues(child, name),
    );
  }
  const isFilled =
    typeof value === 'number' || (typeof value === 'string' && value !== '');
  return isFilled && isTypedFieldName(fieldName) ? [{fieldName, value}] : [];
}
