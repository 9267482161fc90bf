import { LANGUAGES } from '../src/domain/language';
import { answerAssessment } from './support/answerAssessment';
import { expect, test } from './support/fixtures';

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ language });

    test('takes a newcomer from Welcome to scores and advice', async ({
      app,
    }) => {
      await app.loadScenario('new-user');
      await answerAssessment(app);
      await app.pressControl(app.t('common.continue'));

      await app.pressControl(app.t('band.intro.action'));
      await app.pressControl('R09_4F2A');
      await app.pressControl(app.t('band.history.yes'));
      await app.pressControl(app.t('common.continue'));

      await expect(
        app.getControl(
          new RegExp(`^${app.t('common.scoreProfiles.sleep')}, \\d+,`),
        ),
      ).toBeVisible();
      await expect(
        app.getText(
          language === 'en' ? 'Take today gently' : 'आज का दिन आराम से लें',
        ),
      ).toBeVisible();
    });
  });
}

test('answers one question on a double tap', async ({ app }) => {
  await app.loadScenario('new-user');
  await answerAssessment(app, 'quiz');

  await app.getControl('', 'radio').last().dblclick({ delay: 40 });

  await expect(app.getText('Question 5 of 22')).toBeVisible();
});

test('resumes the assessment after a reload', async ({ app, page }) => {
  await app.loadScenario('new-user');
  await answerAssessment(app, 'dosha');
  await expect(app.getText('Question 3 of 12')).toBeVisible();

  await page.reload();

  await expect(app.getText('Question 3 of 12')).toBeVisible();
});
