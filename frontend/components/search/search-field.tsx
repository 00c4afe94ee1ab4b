import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { formatPostalCode, POSTAL_CODE_LENGTH, postalDigits } from '@cafe-finder/domain/postal-code';
import type { Area } from '@cafe-finder/domain/schemas/area';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useCentre } from '@/hooks/use-centre';
import { useLanguage } from '@/hooks/use-language';
import { useOpenCafe } from '@/hooks/use-open-cafe';
import { usePalette } from '@/hooks/use-palette';
import { useSuggestions, type Suggestion } from '@/hooks/use-suggestions';
import { rememberArea, useRecentAreas } from '@/stores/recent-areas';
import { setPlace, useSearch } from '@/stores/search';
import { SuggestionList } from './suggestion-list';
import { areaName } from './suggestion-row';

/** The point stands for something wider than what was asked for. */
const isRough = ({ kind, precision }: Area) =>
  precision === 'prefecture' || (precision === 'municipality' && kind === 'postalCode');

function NothingFound({ text }: { text: string }) {
  const { t } = useTranslation('search');
  const digits = postalDigits(text);
  if (!digits) return <Notice text={t('nothing', { text })} />;
  if (digits.length !== POSTAL_CODE_LENGTH) return <Notice text={t('partialCode')} />;
  return <Notice tone="warn" text={t('unknownCode', { code: formatPostalCode(digits) })} />;
}

function ChosenPlace() {
  const { t } = useTranslation('search');
  const place = useSearch((search) => search.place);
  if (!place) return null;
  return (
    <Notice
      tone="tint"
      icon="location"
      text={t(place.rough ? 'nearRough' : 'near', { place: place.label })}
      action={{ label: t('myPosition'), onPress: () => setPlace(null) }}
    />
  );
}

/** Finds a place to search from, or a cafe to open. Its text is only read, so Japanese conversion is left alone. */
export function SearchField() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const palette = usePalette();
  const openCafe = useOpenCafe();
  const { centre } = useCentre();
  const recentAreas = useRecentAreas((recent) => recent.areas);
  const input = useRef<TextInput>(null);
  const edits = useRef(0);
  const [text, setText] = useState('');
  const [open, setOpen] = useState(false);
  const [highlighted, setHighlighted] = useState(-1);
  const found = useSuggestions(text, centre);
  const suggestions = text ? found.suggestions : recentAreas.map((area) => ({ area }));

  function type(typed: string) {
    edits.current++;
    setText(typed.trim());
    setHighlighted(-1);
    setOpen(true);
  }

  function close() {
    input.current?.clear();
    input.current?.blur();
    type('');
    setOpen(false);
  }

  function choose(suggestion: Suggestion) {
    close();
    if ('cafe' in suggestion) return openCafe(suggestion.cafe);
    const { area } = suggestion;
    rememberArea(area);
    setPlace({ lat: area.lat, lng: area.lng, label: areaName(area, language), rough: isRough(area) });
  }

  async function submit() {
    const edit = edits.current;
    const chosen = suggestions[highlighted] ?? (text ? await found.fetchFirst() : undefined);
    if (chosen && edit === edits.current) choose(chosen);
  }

  function pressKey(event: TextInputKeyPressEvent) {
    const { key, isComposing }: { key: string; isComposing?: boolean } = event.nativeEvent;
    if (isComposing) return;
    if (key === 'Escape') close();
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    setHighlighted(
      Math.max(-1, Math.min(suggestions.length - 1, highlighted + (key === 'ArrowDown' ? 1 : -1))),
    );
  }

  return (
    <View style={styles.search}>
      <View>
        <TextField
          ref={input}
          hideLabel
          label={t('label')}
          placeholder={t('placeholder')}
          autoCapitalize="none"
          autoComplete="off"
          spellCheck={false}
          enterKeyHint="search"
          blurOnSubmit={false}
          onFocus={() => setOpen(true)}
          onChangeText={type}
          onKeyPress={pressKey}
          onSubmitEditing={() => void submit()}
          style={[styles.input, open && styles.openInput]}
        />
        <View style={[styles.end, styles.leading]}>
          {text && !found.settled ? (
            <ActivityIndicator aria-label={t('searching')} color={palette.muted} />
          ) : (
            <Icon name="search" color="muted" />
          )}
        </View>
        {open && (
          <IconButton
            icon="close"
            color="muted"
            label={t('close')}
            onPress={close}
            style={[styles.end, styles.trailing]}
          />
        )}
      </View>
      {found.error && <ErrorNotice error={found.error} onRetry={found.retry} />}
      {text !== '' && found.settled && !found.error && suggestions.length === 0 && (
        <NothingFound text={text} />
      )}
      {open && suggestions.length > 0 ? (
        <SuggestionList
          suggestions={suggestions}
          recent={!text}
          highlighted={highlighted}
          showDistance={centre !== null}
          onChoose={choose}
        />
      ) : (
        <ChosenPlace />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.xs },
  input: { paddingLeft: TOUCH_SIZE - 4 },
  openInput: { paddingRight: TOUCH_SIZE },
  end: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: 0, pointerEvents: 'none' },
  trailing: { right: 0 },
});
