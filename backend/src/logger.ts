import winston from 'winston';
import type { Settings } from './settings';

export type Logger = winston.Logger;

/** Log route patterns and counts only: a URL, a body or a header may hold a position, a search or a token. */
export function createLogger(level: Settings['logLevel']): Logger {
  return winston.createLogger({
    level: level === 'silent' ? 'error' : level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  });
}
