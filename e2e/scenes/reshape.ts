const OUTLINES = {
  en: 'Phase\tTask\tStart\tEnd\tStatus\nDesign\tMeasure the room\t2026-06-01\t2026-06-02\tCompleted\n\tSketch layouts\t2026-06-03\t2026-06-09\nBuild\tFit cabinets\t2026-06-10\t2026-06-16',
  ja: '1. 設計\n1.1 現地採寸\n1.2 レイアウト案の作成\n2. 施工\n2.1 配管・配線\n2.1.1 水道の止栓',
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

export const RESHAPE_SCENES = {
  'outline-empty': (app) => pasteOutline(app, ''),
  'outline-preview': (app) => pasteOutline(app, OUTLINES[app.language]),
  'outline-errors': (app) => pasteOutline(app, 'Design\t03/04/2026\t2026-06-02\nBuild\t2026-06-10\t2026-02-30'),
  shift: (app) => openTaskMenuItem(app, app.strings.shift.title),
  async 'shift-other-amount'(app) {
    await app.openSampleProject();
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.shift.title);
    await app.press(app.strings.shift.otherAmount, 'radio');
  },
  async 'shift-undo-toast'(app) {
    await openTaskMenuItem(app, app.strings.shift.title);
    await app.press(app.strings.shift.apply);
    await app.page.getByTestId('task-detail').getByRole('button', { name: app.strings.common.close }).click();
  },
  'move-task': (app) => openTaskMenuItem(app, app.strings.structure.moveToParent),
  async 'duplicate-project'(app) {
    await app.openSampleProject();
    await app.chooseFromMenu(app.strings.projects.menu, app.strings.structure.duplicateProject);
  },
};
