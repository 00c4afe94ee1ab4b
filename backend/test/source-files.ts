const PERMIT = {
  prefecture: '東京都',
  city: '架空市',
  city_raw: '',
  name: '',
  name_kana: '',
  business_type: '1 飲食店営業',
  address: '東京都架空市本町1-2-3',
  lat: '35.66',
  lng: '139.7',
  geocoding_level: '',
  phone: '',
  license_no: '',
  license_date: '',
  expire_date: '2031-03-31',
  sources: '架空市 食品等営業許可・届出一覧; 架空県 食品営業許可施設',
  licenses: 'CC BY 4.0; Creative Commons Attribution 4.0 International',
};

export type Permit = Partial<typeof PERMIT> & { name: string };

export const PERMITS_HEADER = `${Object.keys(PERMIT).join(',')}\n`;

/** A line of a permits CSV, for a made-up business. */
export const permitRow = (permit: Permit): string => `${Object.values({ ...PERMIT, ...permit }).join(',')}\n`;

/** The latitude so many metres north of the default permit. */
export const latitudeAt = (metres: number): number => Number(PERMIT.lat) + metres / 111_195;

/** An Overpass node for a cafe, at the default permit's door unless moved north. */
export const osmNode = (id: number, tags: Record<string, string | undefined>, metres = 0) => ({
  type: 'node',
  id,
  lat: latitudeAt(metres),
  lon: Number(PERMIT.lng),
  tags: { amenity: 'cafe', ...tags },
});
