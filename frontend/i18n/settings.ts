import { messages } from './messages';

export const settings = messages({
  en: {
    language: 'Language',
    appearance: 'Appearance',
    system: 'Same as device',
    light: 'Light',
    dark: 'Dark',
    credits: 'Data credits',
    noCredits: 'This catalogue uses no outside data.',
    website: 'Source and terms',
    websiteOf: 'Source and terms: {{credit}}',
    noBrowser: 'The link could not be opened.',
    publishers: 'Publishers ({{total}})',
  },
  ja: {
    language: '言語',
    appearance: '外観',
    system: '端末に合わせる',
    light: 'ライト',
    dark: 'ダーク',
    credits: 'データの出典',
    noCredits: '外部のデータは使用していません。',
    website: '出典と利用条件',
    websiteOf: '出典と利用条件：{{credit}}',
    noBrowser: 'リンクを開けませんでした。',
    publishers: '提供元（{{total}}）',
  },
});
