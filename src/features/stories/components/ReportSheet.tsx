import {useTranslation} from 'react-i18next';
import type {StoryReportReason} from '../../../api/stories';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

const REASONS: StoryReportReason[] = [
  'offensive',
  'misleading',
  'spam',
  'other',
];

interface ReportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (reason: StoryReportReason) => void;
}

export function ReportSheet({onSelect, ...sheetProps}: ReportSheetProps) {
  const {t} = useTranslation('stories');
  return (
    <BottomSheet
      {...sheetProps}
      title={t('report.title')}
      subtitle={t('report.subtitle')}>
      <ListGroup>
        {REASONS.map(reason => (
          <ListRow
            key={reason}
            title={t(`report.reasons.${reason}`)}
            onPress={() => onSelect(reason)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
