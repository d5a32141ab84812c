import { screen } from '@testing-library/react-native';

import { launchProject, press } from '../support/app';
import { createPlan } from '../support/plans';

async function completeTask(title) {
  await press(`${title}: Not Started`);
  await press(`${title}: In Progress`);
}

test('a parent and the project progress follow the subtasks', async () => {
  const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }, { title: 'Review' }] }]);
  await launchProject(plan);
  const parentRowId = `task-row-${plan.ids.Design}`;

  await completeTask('Sketch');
  expect(screen.getByTestId(parentRowId)).toHaveTextContent(/1\/2.*In Progress/);

  await completeTask('Review');
  expect(screen.getByTestId(parentRowId)).toHaveTextContent(/2\/2.*Completed/);
  expect(screen.getByText('100%')).toBeOnTheScreen();
});
