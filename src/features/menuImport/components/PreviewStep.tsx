import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportPreview} from '../../../api/menuImports';
import {Banner} from '../../../components/Banner';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {translateErrorCode} from '../../../i18n/i18n';
import {joinDetails} from '../../../utils/text';
import {PagedListGroup} from './PagedListGroup';
import {PreviewRow} from './PreviewRow';

const ROW_GROUPS = [
  {group: 'invalid', icon: 'alert-circle-outline'},
  {group: 'new', icon: 'plus-circle-outline'},
  {group: 'changed', icon: 'pencil-outline'},
] as const;

export function PreviewStep({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation('menuImport');
  const {counts} = preview;
  const groups = ROW_GROUPS.filter(({group}) => counts[group] > 0);
  const [selectedGroup, setSelectedGroup] = useState(groups[0]?.group);

  return (
    <>
      <PreviewBanner counts={counts} />
      {groups.length > 0 && (
        <ChipRow isWrapping>
          {groups.map(({group, icon}) => (
            <Chip
              key={group}
              label={t(`preview.groups.${group}`, {count: counts[group]})}
              icon={icon}
              role="radio"
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipRow>
      )}
      {selectedGroup === 'invalid' && (
        <PagedListGroup
          items={preview.invalid_rows}
          renderItem={({line_number: lineNumber, name, problem}) => (
            <ListRow
              key={lineNumber}
              title={joinDetails([t('preview.line', {lineNumber}), name])}
              subtitle={
                translateErrorCode(problem.code, problem.params) ??
                problem.message
              }
              icon="alert-circle-outline"
              tone="warning"
            />
          )}
        />
      )}
      {(selectedGroup === 'new' || selectedGroup === 'changed') && (
        <PagedListGroup
          key={selectedGroup}
          items={preview[`${selectedGroup}_rows`]}
          renderItem={row => (
            <PreviewRow key={`${row.line_number}:${row.size}`} row={row} />
          )}
        />
      )}
      {counts.unchanged > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('preview.unchanged', {count: counts.unchanged})}
        </Text>
      )}
    </>
  );
}

function PreviewBanner({counts}: Pick<ImportPreview, 'counts'>) {
  const {t} = useTranslation('menuImport');
  if (counts.invalid > 0) {
    return (
      <Banner
        tone="warning"
        title={t('preview.invalidTitle', {count: counts.invalid})}
        message={t('preview.invalidMessage')}
      />
    );
  }
  if (counts.new + counts.changed === 0) {
    return <Banner tone="success" message={t('preview.noChanges')} />;
  }
  return (
    counts.undeclared_allergens > 0 && (
      <Banner message={t('undeclared', {count: counts.undeclared_allergens})} />
    )
  );
}
