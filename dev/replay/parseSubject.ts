import { z } from 'zod';
import { FLOWS } from '../../src/domain/cycle/types';
import { LIFE_STAGES } from '../../src/domain/profile/types';

const measurementSchema = z.number().nullish();

const daySchema = z.object({
  date: z.iso.date(),
  flow: z.enum(FLOWS).nullish(),
  skinTemp: measurementSchema,
  rhr: measurementSchema,
  hrv: measurementSchema,
  spo2: measurementSchema,
  respRate: measurementSchema,
  sleepMin: measurementSchema,
  awakeMin: measurementSchema,
});

const subjectSchema = z.object({
  subjectId: z.string(),
  lifeStage: z.enum(LIFE_STAGES),
  cycleLengthDays: z.number().positive().nullable().default(null),
  days: z
    .array(daySchema)
    .refine(
      days =>
        days.every((day, index) => day.date > (days[index - 1]?.date ?? '')),
      'Dates must ascend',
    ),
});

export type InputDay = z.infer<typeof daySchema>;
export type InputSubject = z.infer<typeof subjectSchema>;

/** Throws an error that names the first invalid field of the JSON `line`. */
export function parseSubject(line: string): InputSubject {
  const result = subjectSchema.safeParse(JSON.parse(line.trim()));
  if (!result.success) {
    throw new Error(
      z.prettifyError({ issues: result.error.issues.slice(0, 1) }),
    );
  }
  return result.data;
}
