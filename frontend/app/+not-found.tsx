import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="compass-outline" title={t('noPage')}>
      <Button label={t('toNearby')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
