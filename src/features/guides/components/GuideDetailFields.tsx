import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {ControlledPhotoField} from '../../../components/form/ControlledPhotoField';
import {TextField} from '../../../components/form/TextField';
import {guideKindIcons} from '../../../components/GuideCard';
import {GUIDE_KINDS, type GuideControl, MAX_BODY_LENGTH} from '../guideForm';

export function GuideDetailFields({control}: {control: GuideControl}) {
  const {t} = useTranslation(['adminGuides', 'guides']);
  const selectedKind = useWatch({control, name: 'kind'});
  return (
    <>
      <ChipSelectField
        control={control}
        name="kind"
        label={t('fields.kind')}
        hint={t(`kindHints.${selectedKind}`)}
        options={GUIDE_KINDS.map(kind => ({
          value: kind,
          label: t(`guides:kinds.${kind}`),
          icon: guideKindIcons[kind],
        }))}
      />
      <TextField control={control} name="title" label={t('fields.title')} />
      <TextField
        control={control}
        name="subtitle"
        label={t('fields.subtitle')}
        isOptional
      />
      <TextField
        control={control}
        name="body"
        label={t('fields.body')}
        characterLimit={MAX_BODY_LENGTH}
        isOptional
        multiline
      />
      <ControlledPhotoField
        control={control}
        name="cover"
        label={t('fields.cover')}
        isOptional
      />
    </>
  );
}
