import { z } from 'zod';
import {
  createRequiredTextSchema,
  documentIdSchema,
  epochMsSchema,
  MAX_TITLE_LENGTH,
} from '../validation';
import {
  listStartTimes,
  MAX_CLASS_DURATION_MIN,
  MAX_SERIES_CLASS_COUNT,
  MIN_CLASS_DURATION_MIN,
  type ClassTiming,
} from './schedule';

export const classDurationSchema = z
  .number()
  .int()
  .min(MIN_CLASS_DURATION_MIN)
  .max(MAX_CLASS_DURATION_MIN);

export const classTitleSchema = z.object({ title: createRequiredTextSchema(MAX_TITLE_LENGTH) });

export const classDetailsSchema = classTitleSchema.extend({
  isSpecial: z.boolean(),
  startAt: epochMsSchema,
  durationMin: classDurationSchema,
});

function validateSeries(timing: ClassTiming, context: z.RefinementCtx): void {
  function addIssue(field: keyof ClassTiming, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }
  // zod also refines a time that failed its range check, which no date could represent.
  if (![timing.startAt, timing.lastDayAt].every(time => epochMsSchema.safeParse(time).success)) {
    return;
  }
  const classCount = listStartTimes(timing).length;
  if (timing.isWeekly && timing.isoWeekdays.length === 0) {
    addIssue('isoWeekdays', 'weekdays_required');
  } else if (classCount === 0) {
    addIssue('lastDayAt', 'series_empty');
  } else if (classCount > MAX_SERIES_CLASS_COUNT) {
    addIssue('lastDayAt', 'series_too_long');
  }
}

export const classScheduleSchema = classDetailsSchema
  .extend({
    batchId: z.string().min(1, 'required').pipe(documentIdSchema),
    isWeekly: z.boolean(),
    isoWeekdays: z.array(z.number().int().min(1).max(7)).max(7),
    lastDayAt: epochMsSchema,
  })
  .superRefine(validateSeries);
export type ClassSchedule = z.infer<typeof classScheduleSchema>;

/** `following` is the class and every later scheduled class of its series. */
export const seriesScopeSchema = z.enum(['single', 'following']);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;
