import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportPreview} from '../../../api/menuImports';
import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {joinDetails} from '../../../utils/text';
import type {SectionChoice} from '../importChoices';
import {PagedListGroup} from './PagedListGroup';
import {SectionSheet} from './SectionSheet';

type Section = ImportPreview['sections'][number];

const iconsByRole = {
  main: 'silverware-fork-knife',
  snack: 'food-croissant',
  drink: 'coffee-outline',
  dessert: 'cupcake',
  other: 'shape-outline',
  service: 'hand-heart-outline',
  catalog: 'shopping-outline',
} satisfies Record<string, IconName>;

interface SectionsStepProps {
  sections: readonly Section[];
  choices: readonly SectionChoice[];
  onChoose: (choice: SectionChoice) => void;
}

export function SectionsStep({sections, choices, onChoose}: SectionsStepProps) {
  const {t} = useTranslation(['menuImport', 'menuEditor']);
  const [editedSection, setEditedSection] = useState<Section | null>(null);

  function getChoice({name, kind, course, is_alcoholic}: Section) {
    const suggestion = {name, kind, course, is_alcoholic};
    return choices.find(choice => choice.name === name) ?? suggestion;
  }

  function renderSection(section: Section) {
    const {kind, course, is_alcoholic: isAlcoholic} = getChoice(section);
    const isFood = kind === 'product';
    const details = [
      isFood
        ? t(`menuEditor:courses.${course}`)
        : t(`menuEditor:kinds.${kind}`),
      t('rowCount', {count: section.row_count}),
      isFood && course === 'other' && t('sections.notSuggested'),
    ];
    return (
      <ListRow
        key={section.name}
        title={section.name}
        subtitle={joinDetails(details)}
        icon={iconsByRole[isFood ? course : kind]}
        trailing={
          isAlcoholic && (
            <Badge label={t('sections.alcoholic')} tone="warning" />
          )
        }
        onPress={() => setEditedSection(section)}
      />
    );
  }

  return (
    <>
      <PagedListGroup items={sections} renderItem={renderSection} />
      {editedSection && (
        <SectionSheet
          choice={getChoice(editedSection)}
          onChange={onChoose}
          onClose={() => setEditedSection(null)}
        />
      )}
    </>
  );
}
