import { applyPreset, EXAM_PRESETS, toDraftQuestion } from '@lamplight/domain';
import { questionBank } from '../../dev/seed/questionBank';
import { TEST_LOGINS } from '../../dev/testLogins';
import { chooseFile, chooseRadio, fillField, openTab, pressButton } from '../e2e/pages/common';
import { buildDraft, formatPaper } from '../support/draftFactory';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

const TITLE = 'NORCET Mock 11';
const QUESTIONS = questionBank
  .slice(0, 100)
  .map((question, index) => toDraftQuestion(`q${index}`, { ...question, marks: 1 }));

async function openMockDraft({ backend, openDevice, t }, questions = QUESTIONS) {
  const teacher = await backend.createUser('teacher');
  // Other specs find the seeded batches by name, so these names must differ from theirs.
  const batch = await backend.createBatch({ name: 'Target Morning', teachers: [teacher] });
  await backend.createBatch({ name: 'Target Evening', teachers: [teacher] });
  await backend.createStudents(batch, 12);
  const draft = buildDraft(teacher.id, { title: TITLE, batchId: batch.id, questions });
  const draftReference = await backend.firestore
    .collection('testDrafts')
    .add({ ...draft, content: applyPreset(draft.content, EXAM_PRESETS[0]) });
  const device = await openDevice(teacher);
  const { page } = device;
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('button', { name: TITLE }).click();
  await expect(page.getByText(t('authoring.save.saved'))).toBeVisible();
  return { device, page, draftReference };
}

test('tests tab', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await page
    .getByRole('button', { name: 'Paediatrics revision' })
    .evaluate(row => row.scrollIntoView());
  await capture(page, 'home-rows');
  await openTab(page, t('common.tabs.Tests'));
  await expect(page.getByRole('heading', { name: t('authoring.list.filters.open') })).toBeVisible();
  await capture(page, 'list-content');
  await chooseRadio(page, t('authoring.list.filters.results'));
  await capture(page, 'list-results');
  await chooseRadio(page, new RegExp(t('authoring.list.filters.drafts')));
  await capture(page, 'list-drafts');
  await chooseRadio(page, new RegExp(t('authoring.list.filters.upcoming')));
  await page.getByRole('button', { name: 'NORCET Morning' }).first().click();
  await pressButton(page, t('common.moreActions'));
  await capture(page, 'actions-menu');
  await pressButton(page, t('authoring.actions.extend'));
  await capture(page, 'actions-extend');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close'), exact: true })
    .click();
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('authoring.actions.copy'));
  await capture(page, 'actions-copy');
});

test('tests tab without tests', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice((await backend.createClassroom()).teacher);
  await openTab(page, t('common.tabs.Tests'));
  await expect(page.getByText(t('authoring.list.empty.all.title'))).toBeVisible();
  await capture(page, 'list-empty');
});

test('tests tab load states', async ({ backend, openDevice, t }) => {
  const device = await openDevice((await backend.createClassroom()).teacher);
  await captureLoadStates(device, t, 'list', {
    openScreen: page => openTab(page, t('common.tabs.Tests')),
    reads: /tests|testDrafts/,
  });
});

test('editor after a save on another device', async ({ backend, openDevice, t }) => {
  const { device, page, draftReference } = await openMockDraft({ backend, openDevice, t });
  await device.goOffline();
  await chooseRadio(page, t('authoring.editor.settings'));
  await capture(page, 'editor-offline');
  await fillField(page, t('authoring.settings.penalty'), '1/8');
  await page.getByText(t('authoring.problems.penalty_invalid')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-settings-invalid');
  await draftReference.update({ revision: 2, editId: 'tablet' });
  await device.goOnline();
  await expect(page.getByText(t('authoring.save.conflict'))).toBeVisible();
  await capture(page, 'editor-conflict');
});

test('editor', async ({ backend, openDevice, t }) => {
  const { device, page } = await openMockDraft({ backend, openDevice, t });
  await capture(page, 'editor-questions');
  await pressButton(page, t('authoring.editor.questionActions', { number: 2 }));
  await capture(page, 'editor-question-actions');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('authoring.range.shortcut'));
  await capture(page, 'editor-range');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('authoring.publish.start'));
  await capture(page, 'publish-content');
  await page.getByRole('checkbox', { name: 'Target Evening' }).click();
  await capture(page, 'publish-batches');
  await device.goOffline();
  await pressButton(page, t('authoring.publish.confirm'));
  await expect(page.getByText(t('errors.offline'))).toBeInViewport();
  await capture(page, 'publish-offline');
  await device.goOnline();
  await pressButton(page, t('common.close'));
  await chooseRadio(page, t('authoring.editor.settings'));
  await capture(page, 'editor-settings');
  await page
    .getByRole('heading', { name: t('authoring.settings.window'), exact: true })
    .scrollIntoViewIfNeeded();
  await capture(page, 'editor-settings-sections');
  await page
    .getByRole('button', { name: t('authoring.editor.deleteDraft') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'editor-settings-end');
  await pressButton(page, t('authoring.preview.open'));
  await chooseRadio(page, /^B\./);
  await capture(page, 'preview-content');
});

test('question form', async ({ backend, openDevice, t }) => {
  const { device, page } = await openMockDraft({ backend, openDevice, t });
  await page.getByRole('button', { name: QUESTIONS[1].text }).click();
  await capture(page, 'question-content');
  await page.getByRole('textbox', { name: t('authoring.question.marks') }).scrollIntoViewIfNeeded();
  await capture(page, 'question-end');
  await device.goOffline();
  await chooseFile(page.getByRole('button', { name: t('authoring.image.add') }), {
    name: 'figure.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(page.getByText(t('authoring.image.uploading'))).toBeVisible();
  await capture(page, 'question-offline');
  await pressButton(page, t('authoring.image.remove'));
  await fillField(page, t('authoring.question.option', { letter: 'B' }), '');
  await fillField(page, t('authoring.question.text'), '');
  await capture(page, 'question-invalid');
});

test('problems and key grid', async ({ backend, openDevice, t }) => {
  const questions = QUESTIONS.map((question, index) => ({
    ...question,
    correctIndex: index % 3 === 1 ? null : question.correctIndex,
    options: index === 2 ? ['', ...question.options] : question.options,
  }));
  const { page } = await openMockDraft({ backend, openDevice, t }, questions);
  await pressButton(page, t('authoring.publish.start'));
  await capture(page, 'publish-problems');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('authoring.problems.key_missing') })
    .click();
  await chooseRadio(page, `${t('common.all')} 100`);
  await capture(page, 'key-grid-content');
  await pressButton(page, t('authoring.keys.paste'));
  await fillField(page, t('authoring.keys.list'), '1-b 2-d 5-a 8-e');
  await capture(page, 'key-grid-paste');
});

test('complete key grid', async ({ backend, openDevice, t }) => {
  const { page } = await openMockDraft({ backend, openDevice, t });
  await pressButton(page, t('authoring.keys.title'));
  await chooseRadio(page, `${t('authoring.keys.notSet')} 0`);
  await capture(page, 'key-grid-empty');
});

test('import', async ({ backend, openDevice, t }) => {
  const { page } = await openMockDraft({ backend, openDevice, t }, []);
  const paper = formatPaper(QUESTIONS)
    .replace(/\(b\)/, '(c)')
    .replace(/(31 drops[^]*?)Ans: \w/, '$1Ans: a, c');
  await chooseRadio(page, t('authoring.editor.questions'));
  await capture(page, 'editor-empty');
  await pressButton(page, t('authoring.import.title'));
  await capture(page, 'import-empty');
  await fillField(page, t('authoring.import.paste'), 'Dear students, the test is on Monday.');
  await pressButton(page, t('authoring.import.check'));
  await capture(page, 'import-error');
  await fillField(page, t('authoring.import.paste'), `Weekly test 4\n\n${paper}`);
  await pressButton(page, t('authoring.import.check'));
  await capture(page, 'import-review');
  await chooseRadio(page, `${t('authoring.import.skipped')} 1`);
  await capture(page, 'import-skipped');
  await chooseRadio(page, `${t('common.all')} 100`);
  await capture(page, 'import-all');
  await page
    .getByRole('button', { name: `${t('authoring.import.fix')}:` })
    .first()
    .click();
  await capture(page, 'import-fix');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await capture(page, 'editor-pending-import');
});
