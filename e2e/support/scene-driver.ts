import { openPreview } from './preview';
import { createEntries, createPlan } from '../../__tests__/support/plans';
import { DICTIONARIES } from '../../src/i18n/dictionaries';

const NOW = '2026-05-01T09:00';
const LONG_TEXT = {
  en: 'Coordinate the delivery of the custom cabinets with the electrician and the plumber before the tiles arrive',
  ja: '特注キャビネットの搬入日程を電気工事と配管工事の担当者と調整し、タイルが届く前にすべて確定させておく',
};

/** Drives the preview by the labels of one language. */
export function createDriver(page, language) {
  const strings = DICTIONARIES[language];
  const press = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
  const driver = {
    page,
    language,
    strings,
    press,
    launch: (options) => openPreview(page, { now: NOW, ...options }),
    launchSample: (switches = '') => driver.launch({ path: `/?sample${switches}` }),
    openFirstProject: () =>
      page
        .getByTestId(/^project-card-/)
        .first()
        .click(),
    async openSampleProject(switches) {
      await driver.launchSample(switches);
      await driver.openFirstProject();
    },
    async openPlan(outlines, projectFields) {
      await driver.launch({ entries: createEntries([createPlan(outlines, projectFields)]) });
      await driver.openFirstProject();
    },
    /** Opens a project with long titles, whose last task is a parent without dates. */
    async openLongProject() {
      await driver.launch({ entries: createEntries([driver.createLongPlan()]) });
      await driver.openFirstProject();
    },
    openRow: (index) =>
      page
        .getByTestId(/^task-row-/)
        .nth(index)
        .getByRole('button', { name: /, |、/ })
        .first()
        .click(),
    async openSampleTask(switches) {
      await driver.openSampleProject(switches);
      await driver.openRow(8);
    },
    async chooseFromMenu(menuName, itemName) {
      await press(menuName);
      await press(itemName, 'menuitem');
    },
    createLongPlan() {
      const title = LONG_TEXT[language];
      const subtasks = [
        { title, startDate: '2025-12-28', endDate: '2026-04-20', memo: `${title}\n`.repeat(12) },
        { title, startDate: '2026-05-02', endDate: '2026-05-04' },
      ];
      return createPlan([{ title, subtasks }, { title }], { name: title.slice(0, 80), description: title });
    },
  };
  return driver;
}
