import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { StackPage } from '@/components/ui/page';
import { usePreferences, type Preferences } from '@/stores/preferences';
import { CreditCards } from './credit-cards';

const setPreferences = usePreferences.setState;

const APPEARANCES = ['system', 'light', 'dark'] as const;
/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const preferences = usePreferences();
  return (
    <StackPage title={t('common:settings')}>
      <Card>
        <Choice<Preferences['language']>
          label={t('language')}
          options={[{ value: 'system', label: t('system') }, ...LANGUAGES]}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
        <Choice
          label={t('appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(value) }))}
          value={preferences.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </Card>
      <CreditCards />
    </StackPage>
  );
}
