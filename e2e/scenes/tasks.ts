async function openDateDialog(app) {
  await app.openSampleTask();
  await app.press(new RegExp(`^${app.strings.dates.startDate}[,、]`));
}

export const TASK_SCENES = {
  list: (app) => app.openSampleProject(),
  'list-empty': (app) => app.openPlan([]),
  'list-long-text': (app) => app.openLongProject(),
  async 'list-menu'(app) {
    await app.openSampleProject();
    await app.press(app.strings.projects.menu);
  },
  async 'list-composer'(app) {
    await app.openSampleProject();
    await app.page
      .getByTestId(/^task-row-/)
      .nth(4)
      .getByRole('button')
      .nth(2)
      .click();
    await app.page
      .getByLabel(app.strings.tasks.newTaskTitle)
      .fill({ en: 'Book the skip', ja: 'コンテナの手配' }[app.language]);
  },
  async 'list-filter'(app) {
    await app.openSampleProject();
    await app.chooseFromMenu(app.strings.tasks.filter(app.strings.tasks.allStatuses), app.strings.statuses.inProgress);
    await app.press(app.strings.tasks.filter(app.strings.statuses.inProgress));
  },
  async 'list-no-results'(app) {
    await app.openSampleProject();
    await app.page.getByLabel(app.strings.tasks.search).fill('roof');
  },
  async 'list-disk-full'(app) {
    await app.openSampleProject('&disk=full');
    await app.page
      .getByTestId(/^status-badge-/)
      .nth(1)
      .click();
  },
  detail: (app) => app.openSampleTask(),
  async 'detail-parent'(app) {
    await app.openSampleProject();
    await app.openRow(4);
  },
  async 'detail-long-text'(app) {
    await app.openLongProject();
    await app.openRow(1);
  },
  async 'detail-errors'(app) {
    await openDateDialog(app);
    await app.press(app.strings.dates.nextMonth);
    await app.page.getByRole('dialog').getByText('15', { exact: true }).click();
    await app.press(app.strings.common.done);
    await app.page.getByRole('textbox', { name: app.strings.tasks.title, exact: true }).fill('');
    await app.press(app.strings.common.save);
  },
  async 'detail-memo-error'(app) {
    await app.openSampleTask();
    await app.page.getByRole('textbox', { name: app.strings.tasks.memo }).fill('Oak. '.repeat(2001));
    await app.press(app.strings.common.save);
  },
  async 'detail-menu'(app) {
    await app.openSampleTask();
    await app.press(app.strings.tasks.menu);
  },
  async 'detail-unsaved'(app) {
    await app.openSampleTask();
    await app.press(app.strings.statuses.completed, 'radio');
    await app.press(app.strings.common.close);
  },
  async 'detail-delete'(app) {
    await TASK_SCENES['detail-parent'](app);
    await app.press(app.strings.common.delete);
  },
  'date-dialog': openDateDialog,
  async 'date-dialog-years'(app) {
    await openDateDialog(app);
    await app.page
      .getByRole('dialog')
      .getByRole('button', { expanded: false, name: /2026.*[,、]/ })
      .first()
      .click();
  },
};
