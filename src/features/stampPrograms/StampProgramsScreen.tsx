import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StampProgramList, useStampPrograms} from '../../api/stampPrograms';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ProgramActionsSheet} from './components/ProgramActionsSheet';
import {ProgramCard} from './components/ProgramCard';
import {isAtProgramLimit} from './programLimit';

export function StampProgramsScreen({
  route,
  navigation,
}: ScreenProps<'StampPrograms'>) {
  const {t} = useTranslation('stampPrograms');
  const {businessId} = route.params;
  const programsQuery = useStampPrograms(businessId);
  const list = programsQuery.data;

  return (
    <Screen
      title={t('title')}
      subtitle={list?.venue.name}
      onRefresh={programsQuery.refetch}
      actions={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('StampHistory', {businessId})}
        />
      }
      footer={
        list && (
          <Button
            icon="plus"
            label={t('create')}
            disabled={isAtProgramLimit(list)}
            onPress={() =>
              navigation.navigate('StampProgramEditor', {businessId})
            }
          />
        )
      }>
      <OfflineBanner />
      <QueryBoundary query={programsQuery}>
        {data => <Programs list={data} />}
      </QueryBoundary>
    </Screen>
  );
}

function Programs({list}: {list: StampProgramList}) {
  const {t} = useTranslation('stampPrograms');
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string>();
  const {programs, venue} = list;
  const selectedProgram = programs.find(({id}) => id === selectedId);
  const archivedPrograms = programs.filter(({status}) => status === 'archived');
  const planAction = {
    label: t('seePlans'),
    onPress: () => navigation.navigate('Plan', {businessId: venue.id}),
  };

  if (programs.length === 0) {
    return (
      <EmptyState
        icon="stamper"
        tone="reward"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  return (
    <>
      {programs
        .filter(({status}) => status !== 'archived')
        .map(program => (
          <ProgramCard
            key={program.id}
            program={program}
            category={venue.category}
            onPress={() => setSelectedId(program.id)}
          />
        ))}
      {isAtProgramLimit(list) && (
        <Banner
          tone="accent"
          message={t('limit')}
          action={list.is_owner ? planAction : undefined}
        />
      )}
      {archivedPrograms.length > 0 && (
        <ListGroup title={t('archivedTitle')}>
          {archivedPrograms.map(({id, name, reward, stamps_needed: count}) => (
            <ListRow
              key={id}
              icon="archive-outline"
              tone="neutral"
              title={name}
              subtitle={t('summary', {count, reward})}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ListGroup>
      )}
      {selectedProgram && (
        <ProgramActionsSheet
          list={list}
          program={selectedProgram}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
