import { getDetail, launchProject, openTask } from '../support/app';
import { createPlan } from '../support/plans';

test('only the detail of a parent task offers "Add subtask"', async () => {
  const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
  await launchProject(plan);

  await openTask(plan.ids.Design);
  expect(getDetail().getByRole('button', { name: 'Add subtask' })).toBeOnTheScreen();

  await openTask(plan.ids.Sketch);
  expect(getDetail().getByLabelText('Title')).toHaveDisplayValue('Sketch');
  expect(getDetail().queryByRole('button', { name: /Add subtask/ })).toBeNull();
});
