import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AddressMatch} from '../../api/addresses';
import type {Coordinates} from '../../platform/types';
import {LocationField} from './LocationField';
import {TextField} from './TextField';

interface LocationValues {
  location: Coordinates | null;
  address: string;
  district: string;
}

interface LocationFieldsProps {
  isAddressOptional?: boolean;
  /** Whether the form has a `district` value. */
  hasDistrict?: boolean;
}

/** Edits `location`, `address` and `district` of the enclosing `SectionedForm`. */
export function LocationFields({
  isAddressOptional = false,
  hasDistrict = false,
}: LocationFieldsProps) {
  const {t} = useTranslation('location');
  const {control, getValues, setValue} = useFormContext<LocationValues>();

  // A match is a neighbour's address: it suggests the district, but never the door number.
  function suggestDistrict({district}: AddressMatch) {
    if (hasDistrict && !getValues('district')) {
      setValue('district', district, {shouldDirty: true});
    }
  }

  return (
    <>
      <LocationField
        control={control}
        name="location"
        label={t('fields.location')}
        onAddressSelect={suggestDistrict}
      />
      <TextField
        control={control}
        name="address"
        label={t('fields.address')}
        autoCapitalize="words"
        isOptional={isAddressOptional}
      />
      {hasDistrict && (
        <TextField
          control={control}
          name="district"
          label={t('fields.district')}
          autoCapitalize="words"
          isOptional
        />
      )}
    </>
  );
}
