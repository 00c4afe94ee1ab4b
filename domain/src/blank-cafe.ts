import type { Cafe } from './schemas/cafe';

type Essentials = Pick<Cafe, 'id' | 'name' | 'lat' | 'lng' | 'prefectureCode'>;

/** A cafe of which nothing is known beyond what is given. */
export function blankCafe({
  id,
  name,
  lat,
  lng,
  prefectureCode,
  ...known
}: Essentials & Partial<Cafe>): Cafe {
  return {
    id,
    name,
    nameKana: '',
    kind: 'cafe',
    prefectureCode,
    address: '',
    lat,
    lng,
    hours: [],
    regularHolidays: [],
    holidayNote: '',
    wifi: null,
    outlets: null,
    parking: null,
    sellsBeans: null,
    ownRoast: null,
    breakfast: null,
    smoking: 'unknown',
    origins: {},
    tags: [],
    photoUrls: [],
    source: 'public',
    updatedAt: null,
    status: 'active',
    ...known,
  };
}
