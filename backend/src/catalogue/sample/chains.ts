import type { CafeKind } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Span } from '@cafe-finder/domain/schemas/hours';
import type { Wording } from './names';

export interface SampleChain {
  id: string;
  wording: Wording;
  kind: CafeKind;
  /** Its share of the chain branches, in tenths. */
  weight: number;
  day: Span;
  policy: Partial<Pick<Cafe, 'wifi' | 'outlets' | 'parking' | 'sellsBeans' | 'breakfast' | 'smoking'>>;
}

/** None of these exists. */
export const SAMPLE_CHAINS: SampleChain[] = [
  {
    id: 'sample-kumonoue',
    wording: ['クモノウエコーヒー', 'くものうえこーひー', 'Kumonoue Coffee'],
    kind: 'cafe',
    weight: 4,
    day: { open: '07:00', close: '22:00' },
    policy: { wifi: true, outlets: true, sellsBeans: true, smoking: 'nonSmoking' },
  },
  {
    id: 'sample-hayaoki',
    wording: ['カフェ・ハヤオキドリ', 'かふぇはやおきどり', 'Cafe Hayaokidori'],
    kind: 'cafe',
    weight: 3,
    day: { open: '06:30', close: '21:00' },
    policy: { wifi: true, breakfast: true, smoking: 'separated' },
  },
  {
    id: 'sample-nagaisu',
    wording: ['ながいす珈琲館', 'ながいすこーひーかん', 'Nagaisu Coffee House'],
    kind: 'kissaten',
    weight: 2,
    day: { open: '07:00', close: '23:00' },
    policy: { parking: true, outlets: true, breakfast: true, smoking: 'separated' },
  },
  {
    id: 'sample-nemurazu',
    wording: ['ネムラズカフェ', 'ねむらずかふぇ', 'Nemurazu Cafe'],
    kind: 'cafe',
    weight: 1,
    day: { open: '00:00', close: '00:00' },
    policy: { wifi: true, outlets: true, smoking: 'nonSmoking' },
  },
];
