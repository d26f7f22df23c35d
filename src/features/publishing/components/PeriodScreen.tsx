import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListPeriod} from '../../../api/listUpdates';
import type {CursorQueryResult} from '../../../api/useCursorQuery';
import {Button} from '../../../components/Button';
import {canAddRecords} from '../../../components/canAddRecords';
import {Screen} from '../../../components/Screen';
import {TabStrip} from '../../../components/TabStrip';

const PERIODS = ['current', 'past'] as const;

interface PeriodScreenProps {
  title: string;
  subtitle?: string;
  period: ListPeriod;
  onPeriodChange: (period: ListPeriod) => void;
  query: Pick<CursorQueryResult<unknown>, 'error' | 'isEnabled'>;
  createAction: {label: string; disabled?: boolean; onPress: () => void};
  children: ReactNode;
}

/** The frame of the campaign, event and story lists. */
export function PeriodScreen({
  title,
  subtitle,
  period,
  onPeriodChange,
  query,
  createAction,
  children,
}: PeriodScreenProps) {
  const {t} = useTranslation('managedList');
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      toolbar={
        <TabStrip
          options={PERIODS.map(value => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={period}
          onChange={onPeriodChange}
        />
      }
      footer={canAddRecords(query) && <Button icon="plus" {...createAction} />}>
      <Fragment key={period}>{children}</Fragment>
    </Screen>
  );
}
