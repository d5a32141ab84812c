const OUTLINES = {
  en: 'Phase\tTask\tStart\tEnd\tStatus\nDesign\tMeasure the room\t2026-06-01\t2026-06-02\tCompleted\n\tSketch layouts\t2026-06-03\t2026-06-09\nBuild\tFit cabinets\t2026-06-10\t2026-06-16',
  ja: '1. 設計\n1.1 現地採寸\n1.2 レイアウト案の作成\n2. 施工\n2.1 配管・配線\n2.1.1 水道の止栓',
};

const SHEETS_WITHOUT_YEARS = {
  en: 'Task\tStart\tEnd\nBook the venue\tNov 24\tDec 4\nSend invitations\tDec 7\tJan 8\nRehearse\tJan 18\tJan 22',
  ja: 'タスク名\t開始日\t終了日\n会場の予約\t11月24日\t12月4日\n案内状の発送\t12月7日\t1月8日\nリハーサル\t1月18日\t1月22日',
};
const SHEETS_WITH_CAPTION = {
  en: 'Kitchen plan\nOrder cabinets\t2026-06-01\t2026-06-05\t\tSam\nFit cabinets\t2026-06-22\t2026-06-26\t\tAlex',
  ja: 'キッチン改装計画\n収納の発注\t2026/6/1\t2026/6/5\t\t佐藤\n収納の取り付け\t2026/6/22\t2026/6/26\t\t鈴木',
};

async function pasteOutline(app, text) {
  await app.openPlan([]);
  await app.press(app.strings.outline.title);
  await app.page.getByTestId('outline-input').fill(text);
}

async function openTaskMenuItem(app, itemName) {
  await app.openSampleTask();
  await app.chooseFromMenu(app.strings.tasks.menu, itemName);
}

async function openLongTaskMenuItem(app, rowIndex, itemName) {
  await app.openLongProject();
  await app.openRow(rowIndex);
  await app.chooseFromMenu(app.strings.tasks.menu, itemName);
}

export const RESHAPE_SCENES = {
  'outline-empty': (app) => pasteOutline(app, ''),
  'outline-preview': (app) => pasteOutline(app, OUTLINES[app.language]),
  'outline-errors': (app) => pasteOutline(app, 'Design\t2026-06-09\t2026-06-02\nBuild\t2026-06-10\t2026-02-30'),
  'outline-date-order': (app) => pasteOutline(app, 'Design\t03/04/2026\t05/06/2026'),
  'outline-missing-year': (app) => pasteOutline(app, SHEETS_WITHOUT_YEARS[app.language]),
  async 'outline-chosen-year'(app) {
    await pasteOutline(app, SHEETS_WITHOUT_YEARS[app.language]);
    await app.page.getByRole('radio', { name: /2026/ }).click();
  },
  'outline-caption': (app) => pasteOutline(app, SHEETS_WITH_CAPTION[app.language]),
  'outline-long-text'(app) {
    const [{ title }] = app.createLongPlan().tasks;
    return pasteOutline(app, `${title}\n\t${title}\n\t\t${title}\n${title.repeat(3)}`);
  },
  'outline-too-many-lines': (app) => pasteOutline(app, 'Paint\n'.repeat(2_001)),
  shift: (app) => openTaskMenuItem(app, app.strings.shift.title),
  async 'shift-other-amount'(app) {
    await app.openSampleProject();
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.shift.title);
    await app.press(app.strings.shift.otherAmount, 'radio');
  },
  'shift-long-text': (app) => openLongTaskMenuItem(app, 1, app.strings.shift.title),
  async 'shift-only-completed'(app) {
    await app.openPlan([{ title: 'Design', startDate: '2026-04-20', status: 'completed' }]);
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.shift.title);
  },
  async 'shift-undo-toast'(app) {
    await openTaskMenuItem(app, app.strings.shift.title);
    await app.press(app.strings.shift.apply);
    await app.page.getByTestId('task-detail').getByRole('button', { name: app.strings.common.close }).click();
  },
  'move-task': (app) => openTaskMenuItem(app, app.strings.structure.moveToParent),
  'move-task-long-text': (app) => openLongTaskMenuItem(app, -1, app.strings.structure.makeSubtask),
  async 'move-task-no-results'(app) {
    await openTaskMenuItem(app, app.strings.structure.moveToParent);
    await app.page.getByRole('textbox', { name: app.strings.structure.searchParents }).fill('zzz');
  },
  async 'duplicate-project-long-text'(app) {
    await app.openLongProject();
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.structure.duplicateProject);
  },
  async 'duplicate-project'(app) {
    await app.openSampleProject();
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.structure.duplicateProject);
  },
};
