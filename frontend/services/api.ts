import axios, { isAxiosError } from 'axios';
import type { Failure } from '@cafe-finder/domain/schemas/service';
import { SERVER_ADDRESS } from './server-address';

export const api = axios.create({ baseURL: new URL('/api', SERVER_ADDRESS).href, timeout: 12_000 });

/** The full address of a path on our server, such as `/api/health`. */
export const serverUrl = (path: string): string => new URL(path, api.defaults.baseURL).href;

const GATEWAY_FAILURES = [502, 504];

/** No answer came, as opposed to a refusal. */
export const isUnreachable = (error: unknown): boolean =>
  isAxiosError(error) && (!error.response || GATEWAY_FAILURES.includes(error.response.status));

/** What the backend said when it refused a call. */
export function refusalOf(error: unknown): (Partial<Failure['error']> & { status: number }) | null {
  if (!isAxiosError<Failure | undefined>(error) || !error.response) return null;
  return { ...error.response.data?.error, status: error.response.status };
}
