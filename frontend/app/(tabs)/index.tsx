import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/ui/page';
import { SkeletonRows } from '@/components/ui/skeleton';

export default function Nearby() {
  const { t } = useTranslation();
  return (
    <TabPage title={t('tabs.index')}>
      <SkeletonRows />
    </TabPage>
  );
}
