import {useTranslation} from 'react-i18next';
import type {PdfLink} from '../../api/tableCodes';
import {useConfirm} from '../../components/ConfirmDialog';
import {useShareDownload} from '../../components/useShareDownload';

/** Returns a mutation that shares a PDF. It asks first if the PDF omits characters. */
export function useSharePdf(fetchLink: () => Promise<PdfLink>) {
  const {t} = useTranslation('tableCodes');
  const confirm = useConfirm();

  return useShareDownload(async () => {
    const link = await fetchLink();
    if (link.unprintable_texts.length === 0) {
      return link;
    }
    const isConfirmed = await confirm({
      title: t('print.unprintable.title'),
      message: t('print.unprintable.message'),
      items: link.unprintable_texts,
      confirmLabel: t('print.unprintable.action'),
      icon: 'printer-alert',
    });
    return isConfirmed ? link : null;
  });
}
