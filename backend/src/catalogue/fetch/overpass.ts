import * as z from 'zod';
import { partialPath, putInPlace, writePartial } from './download-file';
import { HostError, refusal, USER_AGENT } from './requests';

// Node's fetch gives up on a host that is silent for 300 s, so the query has to end before that.
const TIMEOUT_S = 240;

const replySchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

const isoCode = (prefectureCode: number) => `JP-${String(prefectureCode).padStart(2, '0')}`;

export const overpassFile = (prefectureCode: number) => `cafes/osm-${isoCode(prefectureCode)}.json`;

const queryFor = (prefectureCode: number) =>
  `[out:json][timeout:${TIMEOUT_S}];area["ISO3166-2"="${isoCode(prefectureCode)}"]->.a;` +
  '(nwr[amenity=cafe](area.a);nwr[shop=coffee](area.a);nwr[craft=coffee_roaster](area.a););out center tags;';

function checkReply(body: string): void {
  let reply: z.infer<typeof replySchema>;
  try {
    reply = replySchema.parse(JSON.parse(body));
  } catch {
    throw new HostError('the reply is not whole Overpass JSON', true);
  }
  // A query that ran out of time or memory answers 200, with only some of the elements.
  if (reply.remark?.startsWith('runtime error')) throw new HostError(reply.remark, true);
  if (reply.elements.length === 0) throw new HostError('the reply holds no cafes', true);
}

/** One attempt at one prefecture. Its file is replaced only by a complete reply. */
export async function queryOverpass(url: string, prefectureCode: number, dataDir: string): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'User-Agent': USER_AGENT },
    body: new URLSearchParams({ data: queryFor(prefectureCode) }),
  });
  if (!response.ok) throw await refusal(response);
  const body = await response.text();
  checkReply(body);
  const file = overpassFile(prefectureCode);
  await writePartial(partialPath(dataDir, file), body);
  await putInPlace(dataDir, file);
}
