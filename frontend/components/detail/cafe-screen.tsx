import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@/components/ui/page';
import { CafeDetail } from './cafe-detail';

export function CafeScreen() {
  const { t } = useTranslation('detail');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackPage title={t('title')}>
      <CafeDetail id={id} />
    </StackPage>
  );
}
