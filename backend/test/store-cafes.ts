// Stores the cafes that arrive as JSON on standard input in CAFE_STATE_DIR, for a test that then serves that folder.
import { readFileSync } from 'node:fs';
import { saveBaseCafes } from '../src/database/cafe-rows';
import { readSettings } from '../src/settings';
import { openState } from '../src/state';

const { db } = openState(readSettings(process.env), 'real');
saveBaseCafes(db, JSON.parse(readFileSync(0, 'utf8')));
db.$client.close();
