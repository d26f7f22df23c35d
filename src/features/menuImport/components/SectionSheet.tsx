import {useTranslation} from 'react-i18next';
import {COURSES, MENU_KINDS} from '../../../api/menus';

import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Field} from '../../../components/form/Field';
import {ListGroup} from '../../../components/ListGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import type {SectionChoice} from '../importChoices';

interface SectionSheetProps {
  choice: SectionChoice;
  onChange: (choice: SectionChoice) => void;
  onClose: () => void;
}

export function SectionSheet({choice, onChange, onClose}: SectionSheetProps) {
  const {t} = useTranslation(['menuImport', 'menuEditor', 'common']);

  return (
    <BottomSheet
      isVisible
      title={choice.name}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      <Field label={t('menuEditor:section.kind')}>
        <ChipRow isWrapping>
          {MENU_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`menuEditor:kinds.${kind}`)}
              role="radio"
              isSelected={kind === choice.kind}
              onPress={() =>
                onChange({
                  ...choice,
                  kind,
                  course: kind === 'product' ? choice.course : 'other',
                })
              }
            />
          ))}
        </ChipRow>
      </Field>
      {choice.kind === 'product' && (
        <Field
          label={t('menuEditor:section.course')}
          hint={t('menuEditor:section.courseHint')}>
          <ChipRow isWrapping>
            {COURSES.map(course => (
              <Chip
                key={course}
                label={t(`menuEditor:courses.${course}`)}
                role="radio"
                isSelected={course === choice.course}
                onPress={() => onChange({...choice, course})}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <ListGroup>
        <SwitchRow
          title={t('sections.alcoholic')}
          subtitle={t('sections.alcoholicHint')}
          value={choice.is_alcoholic}
          onValueChange={value => onChange({...choice, is_alcoholic: value})}
        />
      </ListGroup>
    </BottomSheet>
  );
}
