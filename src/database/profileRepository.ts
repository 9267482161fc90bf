import type { LifeStageChange, Profile } from '../domain/profile/types';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

type ProfileRow = Omit<Profile, 'symptoms' | 'conditions' | 'isIrregular'> & {
  symptoms: string;
  conditions: string;
  isIrregular: number;
};

type LifeStageChangeRow = Omit<LifeStageChange, 'usesHormonalContraception'> & {
  usesHormonalContraception: number;
};

export async function findProfile(sql: SqlExecutor): Promise<Profile | null> {
  const [row] = await sql.execute<ProfileRow>(
    `SELECT id, age_years AS ageYears, life_stage AS lifeStage, dosha,
       wake_time AS wakeTime, sleep_time AS sleepTime, diet,
       sleep_quality AS sleepQuality, symptoms, conditions,
       cycle_length_days AS cycleLengthDays, is_irregular AS isIrregular,
       created_at AS createdAt
     FROM profile`,
  );
  if (!row) {
    return null;
  }
  return {
    ...row,
    symptoms: JSON.parse(row.symptoms),
    conditions: JSON.parse(row.conditions),
    isIrregular: row.isIrregular === 1,
  };
}

/** Throws when the assessment has not been finished. */
export async function getProfile(sql: SqlExecutor): Promise<Profile> {
  const profile = await findProfile(sql);
  if (!profile) {
    throw new Error('Table profile has no row');
  }
  return profile;
}

export function upsertProfile(
  sql: SqlExecutor,
  profile: Profile,
): Promise<void> {
  return insertRows(
    sql,
    `INSERT OR REPLACE INTO profile (id, age_years, life_stage, dosha,
       wake_time, sleep_time, diet, sleep_quality, symptoms, conditions,
       cycle_length_days, is_irregular, created_at)`,
    [
      [
        profile.id,
        profile.ageYears,
        profile.lifeStage,
        profile.dosha,
        profile.wakeTime,
        profile.sleepTime,
        profile.diet,
        profile.sleepQuality,
        JSON.stringify(profile.symptoms),
        JSON.stringify(profile.conditions),
        profile.cycleLengthDays,
        Number(profile.isIrregular),
        profile.createdAt,
      ],
    ],
  );
}

/** Returns the changes, oldest first. */
export async function listLifeStageChanges(
  sql: SqlExecutor,
): Promise<LifeStageChange[]> {
  const rows = await sql.execute<LifeStageChangeRow>(
    `SELECT date, life_stage AS lifeStage,
       uses_hormonal_contraception AS usesHormonalContraception
     FROM life_stage_changes ORDER BY date`,
  );
  return rows.map(row => ({
    ...row,
    usesHormonalContraception: row.usesHormonalContraception === 1,
  }));
}

/** Makes `change` the latest one, replacing any change on or after its date. */
export async function recordLifeStageChange(
  sql: SqlExecutor,
  change: LifeStageChange,
): Promise<void> {
  await sql.execute('DELETE FROM life_stage_changes WHERE date >= ?', [
    change.date,
  ]);
  const previous = (await listLifeStageChanges(sql)).at(-1);
  if (
    previous?.lifeStage !== change.lifeStage ||
    previous.usesHormonalContraception !== change.usesHormonalContraception
  ) {
    await sql.execute('INSERT INTO life_stage_changes VALUES (?, ?, ?)', [
      change.date,
      change.lifeStage,
      Number(change.usesHormonalContraception),
    ]);
  }
}
