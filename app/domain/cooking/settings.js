import * as v from 'valibot'

import { REMINDER_DELAYS } from './reminderTime.js'

const fields = {
  defaultReminder: v.fallback(v.picklist(REMINDER_DELAYS), '1h'),
  unitDisplay: v.fallback(v.picklist(['asWritten', 'metric', 'us']), 'asWritten'),
  authorLabel: v.fallback(v.string(), ''),
  wasAskedForName: v.fallback(v.boolean(), false),
  lastPresetId: v.fallback(v.nullable(v.string()), null),
}
const settingsSchema = v.fallback(v.looseObject(fields), v.getFallbacks(v.object(fields)))

/** Whole settings from whatever was stored: a missing or damaged value costs only itself. */
export const readSettings = stored => v.parse(settingsSchema, stored)
