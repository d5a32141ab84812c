import { createEntries, createPlan } from '../../__tests__/support/plans';

export const HOME_SCENES = {
  'home-empty': (app) => app.launch(),
  'home-projects': (app) => app.launchSample(),
  'home-long-text': (app) => app.launch({ entries: createEntries([app.createLongPlan(), createPlan()]) }),
  'home-damaged-records': (app) => app.launch({ entries: { ...createEntries([createPlan()]), tasks: '[null, 1]' } }),
  'home-newer-format': (app) => app.launch({ entries: { schemaVersion: '2', settings: '{}' } }),
  async 'home-read-failed'(app) {
    await app.page.addInitScript(() => {
      IDBObjectStore.prototype.getAllKeys = () => {
        throw new Error('Simulated read failure');
      };
    });
    await app.launch();
  },
  async 'home-crash'(app) {
    await app.launchSample();
    await app.page.getByRole('tablist').waitFor();
    // The Agenda then throws while it renders its counts.
    await app.page.evaluate(() => delete Intl.NumberFormat.prototype.format);
    await app.press(app.strings.agenda.tab, 'tab');
    await app.page.getByText(app.strings.startup.crashTitle).waitFor();
  },
  async 'home-card-menu'(app) {
    await app.launchSample();
    await app.press(app.strings.common.menuFor('Portfolio site'));
  },
  async 'home-agenda'(app) {
    await app.launchSample();
    await app.press(app.strings.agenda.tab, 'tab');
  },
  async 'home-agenda-empty'(app) {
    await app.launch({ entries: createEntries([createPlan()]) });
    await app.press(app.strings.agenda.tab, 'tab');
  },
  async 'home-agenda-detail'(app) {
    await HOME_SCENES['home-agenda'](app);
    await app.openRow(1);
  },
  async 'home-timeline'(app) {
    await app.launchSample();
    await app.press(app.strings.agenda.timelineTab, 'tab');
  },
  async 'project-editor'(app) {
    await app.launchSample();
    await app.chooseFromMenu(app.strings.common.menuFor('Portfolio site'), app.strings.projects.rename);
  },
  async 'project-editor-errors'(app) {
    await app.launch();
    await app.press(app.strings.projects.newProject);
    await app.page.getByLabel(app.strings.projects.description).fill('Oak. '.repeat(110));
    await app.press(app.strings.common.save);
  },
  async 'project-delete'(app) {
    await app.launchSample();
    await app.chooseFromMenu(app.strings.common.menuFor('Portfolio site'), app.strings.projects.deleteProject);
  },
};
